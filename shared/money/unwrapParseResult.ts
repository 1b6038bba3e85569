import * as z from 'zod';

import type { ParseResult } from '../text/parseResult';

/** For a zod transform: returns the parsed value, or reports the parser's message as an issue at `path`. */
export function unwrapParseResult<Value>(
  result: ParseResult<Value>,
  context: z.RefinementCtx,
  path: string[] = [],
): Value {
  if (result.ok) return result.value;
  context.addIssue({ code: 'custom', message: result.message, path });
  return z.NEVER;
}
