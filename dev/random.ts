import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** A seeded generator, so that demo data, simulations and benchmarks are reproducible. */
export class SeededRandom {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  nextBoolean(probability: number): boolean {
    return this.nextInteger(0, 999_999) < probability * 1_000_000;
  }

  /** Has the format of a version 4 UUID. */
  nextUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', () => this.nextInteger(0, 15).toString(16));
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new RangeError('pickItem needs items.length > 0');
    return items[this.nextInteger(0, items.length - 1)] as Item;
  }
}
