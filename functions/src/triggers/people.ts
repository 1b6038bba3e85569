import type { FunctionRuntime } from '@/functions/src/backend';

export function createPeopleTriggers(_runtime: FunctionRuntime): Record<string, unknown> {
  return {};
}
