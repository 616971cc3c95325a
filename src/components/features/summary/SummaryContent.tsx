import { useRouter } from 'expo-router';
import Pointer from 'lucide-react-native/icons/pointer';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { getHistoryHref } from '@/components/features/history/getHistoryHref';
import { Footnote } from '@/components/ui/Footnote';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import type { HistoryFilters } from '@/hooks/useHistory';
import type { Summary } from '@/types/api';

import { BreakdownSection } from './BreakdownSection';
import { MonthsCard } from './MonthsCard';

export function SummaryContent({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const router = useRouter();

  function openHistory(filters: HistoryFilters) {
    // The summary's own period is the default, so that History adds up to the amount tapped.
    router.dismissTo(getHistoryHref({ from: summary.from, to: summary.to, ...filters }));
  }

  const categoryEntries = summary.categories.map(({ category, total }) => ({
    ...CATEGORY_STYLES[category],
    key: category,
    name: t(`categories.${category}`),
    total,
    onPress: () => openHistory({ category }),
  }));
  const storeEntries = summary.stores.map(({ store, total, purchaseCount }) => ({
    icon: Store,
    tone: 'brand' as const,
    key: store.id,
    name: store.name,
    detail: [t('summary.purchaseCount', { count: purchaseCount }), store.city]
      .filter(Boolean)
      .join(' · '),
    total,
    onPress: () => openHistory({ storeIds: [store.id] }),
  }));

  return (
    <>
      <FadeIn>
        <MonthsCard summary={summary} onSelect={({ from, to }) => openHistory({ from, to })} />
      </FadeIn>
      <Footnote icon={Pointer} text={t('summary.hint')} />
      <FadeIn index={1}>
        <BreakdownSection
          title={t('summary.byCategory')}
          entries={categoryEntries}
          total={summary.total}
        />
      </FadeIn>
      <BreakdownSection title={t('summary.byStore')} entries={storeEntries} total={summary.total} />
    </>
  );
}
