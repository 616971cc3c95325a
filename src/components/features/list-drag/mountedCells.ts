import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { ListCell } from '@/components/features/list/listCells';

import type { CellFrame } from './dropTarget';

/** The cells that the virtualized list has mounted, by the ref of their view. */
export type MountedCells = Map<RefObject<HostInstance | null>, ListCell>;

export const MountedCellsContext = createContext<MountedCells>(new Map());

/** Reads the committed layout, which a running slide animation does not affect. */
export function measureCells(mountedCells: MountedCells): CellFrame[] {
  return [...mountedCells]
    .flatMap(([{ current: view }, cell]) =>
      view === null ? [] : { cell, top: view.offsetTop, height: view.offsetHeight },
    )
    .sort((first, second) => first.top - second.top);
}
