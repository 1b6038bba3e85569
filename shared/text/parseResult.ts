/** The outcome of parsing text that a member typed. `message` is shown beside the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };
