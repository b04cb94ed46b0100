import {hash} from 'node:crypto';

/** A reproducible stream of choices. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an independent stream, so that the timing of one consumer does not shift another's choices. */
  forkStream(name: string): Random {
    return new Random(`${this.seed}/${name}`);
  }

  drawInteger(exclusiveMaximum: number): number {
    return Math.floor(this.drawFraction() * exclusiveMaximum);
  }

  drawBoolean(probability = 0.5): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawInteger(items.length)];
  }

  private drawFraction(): number {
    const digest = hash('sha1', `${this.seed}#${this.drawCount++}`, 'buffer');
    return digest.readUInt32BE() / 2 ** 32;
  }
}
