import { useRouter } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EntrySuggestions } from '@/components/features/list-entry/EntrySuggestions';
import { SyncIndicator } from '@/components/features/sync/SyncIndicator';
import { SignedOutState } from '@/components/ui/feedback/SignedOutState';
import { EntryField } from '@/components/ui/fields/EntryField';
import { Screen } from '@/components/ui/layout/Screen';
import { TitleHeader } from '@/components/ui/layout/TitleHeader';
import { parseQuantifiedEntry } from '@/domain/listEntry';
import { useIsStacked } from '@/hooks/useIsCompact';
import { useSession } from '@/hooks/useSession';
import { useStockItems, useStockStatus } from '@/hooks/useStock';

import { filterStockItems, getStockSection } from './stockCells';
import { StockList } from './StockList';
import { StockPlaceholder } from './StockPlaceholder';
import { useStockEntry } from './useStockEntry';

function SignedInStock() {
  const { t } = useTranslation();
  const router = useRouter();
  const isStacked = useIsStacked();
  const status = useStockStatus();
  const items = useStockItems();
  const { text, error, typedEntry, changeText, addEntry, submitField } = useStockEntry();
  const query = typedEntry.name;
  const matches = useMemo(() => filterStockItems(items, query), [items, query]);
  const atHomeCount = items.filter((item) => getStockSection(item) === 'atHome').length;

  const header = (
    <>
      <TitleHeader
        title={t('stock.title')}
        subtitle={status === 'ready' ? t('stock.count', { count: atHomeCount }) : undefined}
        badge={<SyncIndicator />}
      />
      <EntryField
        label={t('stock.entryLabel')}
        placeholder={t(isStacked ? 'stock.shortPlaceholder' : 'stock.entryLabel')}
        submitLabel={t('stock.add')}
        scanLabel={t('stock.scan')}
        isSearching={matches.length > 0 && parseQuantifiedEntry(text) === null}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmit={submitField}
        onScan={() => router.navigate('/scanner?mode=stock')}
      />
      <EntrySuggestions text={error ? '' : text} onSubmit={submitField} onChoose={addEntry} />
    </>
  );

  return (
    <Screen header={header} scroll={matches.length === 0}>
      {matches.length === 0 ? (
        <StockPlaceholder entry={typedEntry} onAdd={submitField} />
      ) : (
        <StockList items={matches} />
      )}
    </Screen>
  );
}

export function StockScreen() {
  const { t } = useTranslation();
  const { status } = useSession();
  if (status === 'signedIn') return <SignedInStock />;

  return (
    <Screen header={<TitleHeader title={t('stock.title')} />}>
      <SignedOutState
        icon={Package}
        title={t('stock.signedOutTitle')}
        message={t('stock.signedOutMessage')}
      />
    </Screen>
  );
}
