const NO_VALUES: ReadonlySet<never> = new Set();

/** Maps a string key to a set of values. A key is dropped together with its last value. */
export class Multimap<Value> {
  private readonly valuesByKey = new Map<string, Set<Value>>();

  has(key: string): boolean {
    return this.valuesByKey.has(key);
  }

  get(key: string): ReadonlySet<Value> {
    return this.valuesByKey.get(key) ?? NO_VALUES;
  }

  add(key: string, value: Value): void {
    const values = this.valuesByKey.get(key);
    if (values) values.add(value);
    else this.valuesByKey.set(key, new Set([value]));
  }

  delete(key: string, value: Value): void {
    const values = this.valuesByKey.get(key);
    values?.delete(value);
    if (values?.size === 0) this.valuesByKey.delete(key);
  }
}
