import { createHash } from 'node:crypto';

/** Random values that depend only on `seed` and on the number of earlier calls. */
export class SeededRandom {
  private callCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number {
    return min + (this.getBytes().readUInt32BE() % (max - min + 1));
  }

  getBoolean(percentage = 50): boolean {
    return this.getInteger(1, 100) <= percentage;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.getInteger(0, items.length - 1)] : undefined;
  }

  pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    return this.pickItem(entries.flatMap(([name, weight]) => Array<Name>(weight).fill(name)))!;
  }

  getUuid(): string {
    const hex = this.getBytes().toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4000-8000-${hex.slice(12, 24)}`;
  }

  private getBytes(): Buffer {
    this.callCount += 1;
    return createHash('sha256').update(`${this.seed}/${this.callCount}`).digest();
  }
}
