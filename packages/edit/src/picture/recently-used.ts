/** Keeps the values that were asked for most recently, and drops the rest. */
export class RecentlyUsed<Key, Value> {
  private readonly values = new Map<Key, Value>();

  constructor(
    private readonly capacity: number,
    private readonly onDrop?: (value: Value) => void,
  ) {}

  get(key: Key, make: () => Value): Value {
    let value = this.values.get(key);
    this.values.delete(key);
    if (value === undefined) {
      this.keepAtMost(this.capacity - 1);
      value = make();
    }
    this.values.set(key, value);
    return value;
  }

  clear(): void {
    this.keepAtMost(0);
  }

  private keepAtMost(count: number): void {
    for (const [key, value] of this.values) {
      if (this.values.size <= count) return;
      this.values.delete(key);
      this.onDrop?.(value);
    }
  }
}
