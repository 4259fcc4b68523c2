import { createHash } from 'node:crypto'

/** Choices that depend only on the seed. */
export class Random {
  private block = Buffer.alloc(0)
  private offset = 0
  private blocks = 0

  constructor(private readonly seed: number) {}

  /** From `least` to `most`, both included. */
  int(least: number, most: number): number {
    return least + Math.floor((this.take(4).readUInt32BE() / 2 ** 32) * (most - least + 1))
  }

  chance(percent: number): boolean {
    return this.int(1, 100) <= percent
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.int(0, items.length - 1)] as Item
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    const keyed = items.map((item) => ({ item, key: this.int(0, 2 ** 32 - 1) }))
    return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item)
  }

  /** Paise for a number of rupees in the range, in steps. */
  rupees(least: number, most: number, step = 10): number {
    return this.int(Math.ceil(least / step), Math.floor(most / step)) * step * 100
  }

  /** Shaped like the app's ids, and as scattered in an index. */
  id(): string {
    return this.take(16)
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-a$4-')
  }

  private take(bytes: number): Buffer {
    if (this.offset + bytes > this.block.length) {
      this.block = createHash('shake128', { outputLength: 65_536 }).update(`${this.seed}:${this.blocks++}`).digest()
      this.offset = 0
    }
    return this.block.subarray(this.offset, (this.offset += bytes))
  }
}
