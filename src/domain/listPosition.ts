/** Positions are sparse, so that a move changes one item. */
const POSITION_GAP = 65_536;

interface Positioned {
  id: string;
  position: number;
}

/** `items` must be sorted by position, here and below. */
export function getAppendPosition(items: readonly Positioned[]): number {
  return (items.at(-1)?.position ?? 0) + POSITION_GAP;
}

/**
 * Returns the position changes that put `itemId` after `previousItemId`, or first for null.
 * That is one change, unless no integer is left between the neighbours and the list is respaced.
 */
export function planMove(
  items: readonly Positioned[],
  itemId: string,
  previousItemId: string | null,
): Positioned[] {
  const others = items.filter(({ id }) => id !== itemId);
  const index = others.findIndex(({ id }) => id === previousItemId) + 1;
  const isKnownMove = others.length < items.length && (previousItemId === null || index > 0);
  if (!isKnownMove || items[index]?.id === itemId) return [];

  const lower = others[index - 1]?.position ?? 0;
  const upper = others[index]?.position ?? lower + 2 * POSITION_GAP;
  if (upper - lower > 1) return [{ id: itemId, position: Math.floor((lower + upper) / 2) }];

  const ids = others.map(({ id }) => id);
  ids.splice(index, 0, itemId);
  return ids.map((id, rank) => ({ id, position: (rank + 1) * POSITION_GAP }));
}
