/** Maps one value at a time, because the Functions emulator starts a process for each concurrent call. */
export async function mapSequentially<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const results = {} as Record<Key, Result>;
  for (const key of Object.keys(record) as Key[]) {
    results[key] = await mapValue(record[key], key);
  }
  return results;
}
