/** Counts what the generated scenarios reached, so that no invariant holds vacuously. */
export class Statistics {
  readonly counts: Record<string, number> = {};

  add(name: string, amount = 1): void {
    this.counts[name] = (this.counts[name] ?? 0) + amount;
  }
}
