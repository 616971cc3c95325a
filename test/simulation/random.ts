import { createHash } from 'node:crypto';

/** A reproducible source of random choices. */
export function createRandom(seed: number) {
  let drawCount = 0;

  /** Returns an integer from 0 to `limit` - 1. */
  function pickInteger(limit: number): number {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % limit;
  }

  function pickElement<Element>(elements: readonly Element[]): Element {
    const element = elements[pickInteger(elements.length)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }

  return { pickInteger, pickElement };
}

export type Random = ReturnType<typeof createRandom>;
