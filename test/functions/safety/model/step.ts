import type { StoreView } from '@/test/functions/safety/model/storeView';
import type { CommandCall, World } from '@/test/functions/safety/model/world';
import type { Outcome } from '@/test/functions/safety/outcome';

export interface Step {
  /** Set when the step is a single command. */
  call?: CommandCall;
  run: () => unknown;
}

export interface StepGenerator {
  name: string;
  /** The relative frequency of the step among those that are possible. */
  weight: number;
  /** Returns undefined when the step is not possible. */
  generateStep: (world: World) => Step | undefined;
}

/** What one step did to the database. */
export interface Transition {
  name: string;
  call?: CommandCall;
  /** `interrupted` means that an injected crash or PayPal outage ended the step. */
  outcome: Outcome | 'interrupted';
  before: StoreView;
  after: StoreView;
  changedPaths: string[];
}
