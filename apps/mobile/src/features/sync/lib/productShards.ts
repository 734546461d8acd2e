import type { Product } from "@/api/types";
import type { RecordTable } from "./recordTable";

// A product has at most about 27,000 characters, so a shard stays below Android's 2 MB row limit.
const SHARD_SIZE = 50;

/**
 * The catalog, stored in shards. A product stays in the shard that first received it and new
 * products fill the last shard, so a sync writes only the shards that it changes.
 */
export class ProductShards {
  private readonly shardKeyById = new Map<string, string>();
  private lastShardIndex = 0;
  private productList: readonly Product[] | null = null;

  constructor(readonly table: RecordTable<Product[]>) {}

  /** Rebuilds the index after `table` was loaded or cleared. */
  rebuildIndex(): void {
    this.shardKeyById.clear();
    this.productList = null;
    for (const [shardKey, products] of this.table.records) {
      this.lastShardIndex = Math.max(this.lastShardIndex, Number(shardKey));
      for (const product of products) this.shardKeyById.set(product.id, shardKey);
    }
  }

  getProduct(id: string): Product | undefined {
    const shardKey = this.shardKeyById.get(id);
    if (shardKey === undefined) return undefined;
    return this.table.records.get(shardKey)?.find((product) => product.id === id);
  }

  getProducts(): readonly Product[] {
    this.productList ??= [...this.table.records.values()].flat();
    return this.productList;
  }

  /** Adds or replaces `products`, and removes those that are marked deleted. */
  async applyChanges(products: readonly Product[]): Promise<void> {
    const changedShards = new Map<string, Product[]>();
    const editShard = (shardKey: string): Product[] => {
      const shard = changedShards.get(shardKey) ?? [...(this.table.records.get(shardKey) ?? [])];
      changedShards.set(shardKey, shard);
      return shard;
    };

    for (const product of products) {
      const previous = this.getProduct(product.id);
      const shardKey = this.shardKeyById.get(product.id);
      if (previous && shardKey !== undefined) {
        // Compared as text, because the order of `extraSpecs` is significant.
        if (JSON.stringify(previous) === JSON.stringify(product)) continue;
        const shard = editShard(shardKey);
        shard.splice(shard.indexOf(previous), 1, ...(product.deleted ? [] : [product]));
      } else if (!product.deleted) {
        const lastKey = String(this.lastShardIndex);
        const lastShard = changedShards.get(lastKey) ?? this.table.records.get(lastKey) ?? [];
        if (lastShard.length >= SHARD_SIZE) this.lastShardIndex += 1;
        editShard(String(this.lastShardIndex)).push(product);
      }
    }

    // One shard at a time, so that the index matches the disk even if a write fails.
    for (const [shardKey, shard] of changedShards) {
      await this.table.setRecord(shardKey, shard);
      for (const { id } of shard) this.shardKeyById.set(id, shardKey);
      this.productList = null;
    }
  }
}
