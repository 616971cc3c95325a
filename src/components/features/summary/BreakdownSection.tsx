import { Section } from '@/components/ui/layout/Section';
import { RowGroup } from '@/components/ui/rows/RowGroup';

import { type BreakdownEntry, BreakdownRow } from './BreakdownRow';
import { calculateShare, findLargest } from './summaryFigures';

interface BreakdownSectionProps {
  title: string;
  entries: BreakdownEntry[];
  /** The sum of the entries' totals. */
  total: string;
}

/** Horizontal bars, each drawn against the largest and labelled with its share of the total. */
export function BreakdownSection({ title, entries, total }: BreakdownSectionProps) {
  if (entries.length === 0) return null;
  const largestTotal = findLargest(entries).total;
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map((entry) => (
          <BreakdownRow
            key={entry.key}
            entry={entry}
            shareOfLargest={calculateShare(entry.total, largestTotal)}
            shareOfTotal={calculateShare(entry.total, total)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
