import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded source of random choices. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('Cannot pick from an empty `items` array');
    return items[this.pickInteger(0, items.length - 1)] as Item;
  }
}
