import type { FunctionRuntime } from '@/functions/src/backend';

export function createChatTriggers(_runtime: FunctionRuntime): Record<string, unknown> {
  return {};
}
