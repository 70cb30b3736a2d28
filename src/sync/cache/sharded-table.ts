import type { RowCodec } from './row-codecs';

interface Shard<Row> {
  /** The shard's name in storage. */
  name: string;
  rows: Map<string, Row>;
}

/** Rows by id, split into shards that are stored separately and rewritten only when changed. */
export class ShardedTable<Row extends { id: string }> {
  private readonly shards: Shard<Row>[];
  private readonly changedShards = new Set<Shard<Row>>();
  private readonly codec: RowCodec<Row>;

  /** `shardCount` is at most 256. */
  constructor(name: string, shardCount: number, codec: RowCodec<Row>) {
    this.codec = codec;
    this.shards = Array.from({ length: shardCount }, (_, index) => ({
      name: `${name}/${index}`,
      rows: new Map(),
    }));
  }

  get(id: string): Row | undefined {
    return this.getShard(id).rows.get(id);
  }

  set(row: Row): void {
    const shard = this.getShard(row.id);
    shard.rows.set(row.id, row);
    this.changedShards.add(shard);
  }

  delete(id: string): void {
    const shard = this.getShard(id);
    if (shard.rows.delete(id)) this.changedShards.add(shard);
  }

  forEach(callback: (row: Row) => void): void {
    for (const shard of this.shards) shard.rows.forEach(callback);
  }

  getShardNames(): string[] {
    return this.shards.map((shard) => shard.name);
  }

  getNonEmptyShardNames(): string[] {
    return this.shards.filter((shard) => shard.rows.size > 0).map((shard) => shard.name);
  }

  /** Fills the table from the stored text of its shards. Throws when one is malformed. */
  loadShards(getText: (shardName: string) => string | null): void {
    for (const { name, rows } of this.shards) {
      const text = getText(name);
      if (text === null) continue;
      this.codec.decodeRows(JSON.parse(text)).forEach((row) => rows.set(row.id, row));
    }
  }

  /** Returns the name and text of each selected shard, and marks all shards as unchanged. */
  serializeShards(selection: 'all' | 'changed'): [string, string][] {
    const shards = this.shards.filter((shard) =>
      selection === 'all' ? shard.rows.size > 0 : this.changedShards.has(shard),
    );
    this.changedShards.clear();
    return shards.map(({ name, rows }) => [
      name,
      JSON.stringify(this.codec.encodeRows([...rows.values()])),
    ]);
  }

  /** The last byte of a random UUID is uniformly distributed. */
  private getShard(id: string): Shard<Row> {
    const lastByte = Math.abs(parseInt(id.slice(-2), 16)) || 0;
    return this.shards[lastByte % this.shards.length] as Shard<Row>;
  }
}
