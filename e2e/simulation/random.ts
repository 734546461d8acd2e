import { createHash } from "node:crypto";

/** A reproducible sequence of random values. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 to `bound - 1`. */
  drawInteger(bound: number): number {
    const digest = createHash("sha256")
      .update(`${this.seed}/${this.drawCount++}`)
      .digest();
    return digest.readUInt32BE() % bound;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  drawWeightedKey<Key extends string>(weights: Record<Key, number>): Key {
    const keys = (Object.keys(weights) as Key[]).flatMap((key) => Array(weights[key]).fill(key));
    return this.drawItem(keys);
  }
}
