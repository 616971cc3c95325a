import type { ListCell } from '@/components/features/list/listCells';
import type { SectionItemIds, SectionName } from '@/stores/listSelectors';

/** A mounted cell, measured from the top of the list's content. */
export type CellFrame = { cell: ListCell; top: number; height: number };

/** `previousItemId` is null for the start of the section. */
export type DropTarget = { section: SectionName; previousItemId: string | null };

/**
 * Returns where the row of `itemId` belongs when its top edge is at `rowTop`, or null when that row
 * is not mounted. `frames` are sorted from the top.
 */
export function findDropTarget(
  frames: CellFrame[],
  itemId: string,
  rowTop: number,
): DropTarget | null {
  const slot = frames.find(({ cell }) => cell.key === itemId);
  if (slot === undefined) return null;

  // Centres are taken as if the slot were closed, so that moving the slot cannot change the result.
  const getCenter = ({ top, height }: CellFrame) =>
    top + height / 2 - (top > slot.top ? slot.height : 0);
  const framesAbove = frames.filter((frame) => frame !== slot && getCenter(frame) < rowTop);
  const { cell } = framesAbove.at(-1) ?? frames[0] ?? slot;
  return { section: cell.section, previousItemId: cell.kind === 'item' ? cell.key : null };
}

export function isSameTarget(first: DropTarget, second: DropTarget): boolean {
  return first.section === second.section && first.previousItemId === second.previousItemId;
}

/** Returns the sections as a drop would leave them. An emptied section stays, as a way back. */
export function previewDrop(
  sections: SectionItemIds[],
  itemId: string,
  target: DropTarget,
): SectionItemIds[] {
  return sections.map(({ section, itemIds }) => {
    const nextIds = itemIds.filter((id) => id !== itemId);
    if (section === target.section) {
      nextIds.splice(nextIds.findIndex((id) => id === target.previousItemId) + 1, 0, itemId);
    }
    return { section, itemIds: nextIds };
  });
}
