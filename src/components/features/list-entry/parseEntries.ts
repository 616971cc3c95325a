import type { ListEntry } from '@/domain/listEntry';
import { parsePastedList } from '@/domain/listText';
import { capitalizeName } from '@/domain/names';

/** Returns the entries as they will be added. The keyboard capitalizes "leite" but not "2 leite". */
export function parseEntries(text: string): ListEntry[] {
  return parsePastedList(text).map((entry) => ({ ...entry, name: capitalizeName(entry.name) }));
}
