const BIT_COUNT = 4096;
const MAX_PREFIX_LENGTH = 5;
const SPACE_CODE = 32;
const HASH_MULTIPLIER = 0x9e3779b1;

function visitPrefixBits(tokenText: string, visitBit: (bit: number) => void) {
  let hash = 0;
  let prefixLength = 0;
  for (let index = 0; index < tokenText.length; index++) {
    const code = tokenText.charCodeAt(index);
    if (code === SPACE_CODE) {
      hash = 0;
      prefixLength = 0;
    } else if (prefixLength++ < MAX_PREFIX_LENGTH) {
      hash = Math.imul(hash ^ code, HASH_MULTIPLIER);
      visitBit((hash >>> 16) % BIT_COUNT);
    }
  }
}

/** Returns the bits that are set in the filter of any token text that contains `needle`. */
export function listPrefixBits(needle: string): number[] {
  const bits: number[] = [];
  visitPrefixBits(needle, bit => bits.push(bit));
  return bits;
}

/** A Bloom filter of the prefixes of a note's tokens. It rejects most notes without a scan of their text. */
export class PrefixFilter {
  private readonly bytes = new Uint8Array(BIT_COUNT / 8);

  constructor(tokenText: string) {
    visitPrefixBits(tokenText, bit => {
      this.bytes[bit >> 3] = this.getByte(bit) | (1 << (bit & 7));
    });
  }

  hasBits(bits: readonly number[]): boolean {
    return bits.every(bit => this.getByte(bit) & (1 << (bit & 7)));
  }

  private getByte(bit: number): number {
    return this.bytes[bit >> 3] ?? 0;
  }
}
