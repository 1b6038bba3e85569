import type { FunctionRuntime } from '@/functions/src/backend';

export function createMoneyEndpoints(_runtime: FunctionRuntime): Record<string, unknown> {
  return {};
}
