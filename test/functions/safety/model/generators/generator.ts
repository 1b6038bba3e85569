import type { CommandName, CommandPayload } from '@/shared/commands/table';
import type { CollectionName, DocumentOf } from '@/shared/store/collections';
import { MODERATOR_IDS, type World } from '@/test/functions/safety/model/world';

type GeneratedCall<Input> = [actorId: string, input: Input];

interface CommandGenerator<Input> {
  /** The relative frequency of the command among the steps that are possible. */
  weight: number;
  /** Returns undefined when the command has no target. */
  generateCall: (world: World) => GeneratedCall<Input> | undefined;
}

export type GeneratorTable<Commands> = {
  [Name in keyof Commands & CommandName]: CommandGenerator<CommandPayload<Name>>;
};

export const REASON = 'Decided on the evidence.';

/** Creates a function that defines generators whose target is a document of `collection` that `isEligible` accepts. */
export function defineTarget<Name extends CollectionName>(
  collection: Name,
  isEligible: (document: DocumentOf<Name>, world: World) => boolean = () => true,
) {
  return <const Input>(
    weight: number,
    buildCall: (document: DocumentOf<Name>, world: World) => GeneratedCall<Input> | undefined,
  ): CommandGenerator<Input> => ({
    weight,
    generateCall(world) {
      const candidates = world.store
        .list(collection)
        .filter((document) => world.ignoresPreconditions || isEligible(document, world));
      const target = world.random.pickItem(candidates);
      return target && buildCall(target, world);
    },
  });
}

export const targetMember = defineTarget('users');

export function pickPartyId({ random }: World, deal: { buyerId: string; travelerId: string }) {
  return random.pickItem([deal.buyerId, deal.travelerId]);
}

export function pickModeratorId({ random }: World) {
  return random.pickItem(MODERATOR_IDS);
}

export function findUnattachedPhoto({ store, server }: World, memberId: string) {
  return store
    .list('photos')
    .find(
      ({ ownerId, deleteAt }) => ownerId === memberId && deleteAt !== null && deleteAt > server.getTime(),
    );
}
