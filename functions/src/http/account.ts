import type { FunctionRuntime } from '@/functions/src/backend';

export function createAccountEndpoints(_runtime: FunctionRuntime): Record<string, unknown> {
  return {};
}
