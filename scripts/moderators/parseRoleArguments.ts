import { parseArgs } from 'node:util';

import * as z from 'zod';

import type { RoleChange } from '@/scripts/moderators/setMemberRole';
import { ScriptError } from '@/scripts/runScript';
import { reasonSchema } from '@/shared/moderation/commands';

const USAGE = 'Usage: npm run moderator -- <grant|remove> <e-mail> --project <project id> --reason <text>';

const argumentsSchema = z.object({
  positionals: z.tuple(
    [
      z.enum(['grant', 'remove'], 'The action must be "grant" or "remove"'),
      z.string().trim().toLowerCase().pipe(z.email('The e-mail address is not valid')),
    ],
    'Expected an action and an e-mail address',
  ),
  values: z.strictObject({ project: z.string('--project is required').min(1), reason: reasonSchema }),
});

export function parseRoleArguments(args: string[]): RoleChange & { projectId: string } {
  const options = { project: { type: 'string' }, reason: { type: 'string' } } as const;
  const { data, error } = argumentsSchema.safeParse(parseArgs({ args, options, strict: false }));
  if (error) throw new ScriptError([...error.issues.map(({ message }) => `${message}.`), USAGE].join('\n'));

  const [action, email] = data.positionals;
  const { project: projectId, reason } = data.values;
  return { email, role: action === 'grant' ? 'moderator' : 'member', reason, projectId };
}
