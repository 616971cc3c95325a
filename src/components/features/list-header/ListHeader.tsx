import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';

import { ProScreenButton } from '@/components/features/paywall/ProScreenButton';
import { SyncIndicator } from '@/components/features/sync/SyncIndicator';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { TitleHeader } from '@/components/ui/layout/TitleHeader';
import { useListName, useListStatus, useListSummary } from '@/hooks/useList';

import { ListMenu } from './ListMenu';

function ListActions() {
  const { t } = useTranslation();
  return (
    <>
      <ProScreenButton icon={Scale} label={t('paywall.compare')} href="/comparison" />
      <ListMenu />
    </>
  );
}

// Created once, so that a tick, which changes the progress, does not re-render them.
const SYNC_INDICATOR = <SyncIndicator />;
const ACTIONS = <ListActions />;

export function ListHeader() {
  const { t } = useTranslation();
  const name = useListName();
  const status = useListStatus();
  const { itemCount, cartCount } = useListSummary();
  const subtitle =
    itemCount === 0
      ? t('common.itemCount', { count: 0 })
      : t('list.progress', { cartCount, itemCount });

  return (
    <>
      <TitleHeader
        title={name || t('list.title')}
        subtitle={status === 'ready' ? subtitle : undefined}
        badge={SYNC_INDICATOR}
        trailing={ACTIONS}
      />
      {itemCount > 0 && <ProgressBar progress={cartCount / itemCount} />}
    </>
  );
}
