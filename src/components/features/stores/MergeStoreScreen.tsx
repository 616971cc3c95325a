import { useFocusEffect, useRouter } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useStoreActions, useStores } from '@/hooks/useStores';
import type { Store } from '@/types/api';

import { describeStore } from './describeStore';
import { MergeConfirmSheet } from './MergeConfirmSheet';

export function MergeStoreScreen({ storeId }: { storeId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const stores = useStores();
  const { mergeStores } = useStoreActions();
  const [duplicate, setDuplicate] = useState<Store | null>(null);
  const [isMerged, setIsMerged] = useState(false);
  const store = stores.find(({ id }) => id === storeId);
  const isFinished = isMerged || store === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isFinished) router.dismissTo('/stores');
    }, [isFinished, router]),
  );

  function confirmMerge(source: Store, target: Store) {
    setDuplicate(null);
    const result = mergeStores(source.id, target.id);
    if (!result.ok) return showToast({ message: getErrorMessage(result.code), tone: 'error' });
    showToast({ message: t('stores.merged', { name: target.name }), tone: 'good' });
    setIsMerged(true);
  }

  if (store === undefined) return null;
  return (
    <Screen header={<BackHeader title={t('stores.mergeTitle')} />}>
      <Card variant="flush" tone="brand">
        <Row accessible icon={StoreIcon} title={store.name} subtitle={describeStore(store)} />
      </Card>
      <Section title={t('stores.mergeQuestion')}>
        <RowGroup>
          {stores
            .filter(({ id }) => id !== storeId)
            .map((other) => {
              const canMerge = store.cnpj === null || other.cnpj === null;
              return (
                <Row
                  key={other.id}
                  icon={StoreIcon}
                  iconTone={canMerge ? 'brand' : 'neutral'}
                  title={other.name}
                  titleTone={canMerge ? 'text' : 'muted'}
                  subtitle={canMerge ? describeStore(other) : t('stores.otherCnpj')}
                  chevron={canMerge}
                  disabled={!canMerge}
                  onPress={() => setDuplicate(other)}
                />
              );
            })}
        </RowGroup>
      </Section>
      {duplicate && (
        <MergeConfirmSheet
          stores={[store, duplicate]}
          onConfirm={confirmMerge}
          onClose={() => setDuplicate(null)}
        />
      )}
    </Screen>
  );
}
