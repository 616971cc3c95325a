import { useRouter } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/IconButton';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';

import type { ItemDraft } from './itemDraft';
import { ProductActions } from './ProductActions';
import { ProductAttachOffer } from './ProductAttachOffer';

/** Past this offset the name in the first card is usually out of view. */
const TITLE_SWAP_OFFSET = 120;

export function ProductLayout({ draft, children }: { draft: ItemDraft; children: ReactNode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen
      header={
        <BackHeader
          title={isScrolled && draft.name ? draft.name : t('product.title')}
          trailing={
            <IconButton
              icon={ScanBarcode}
              accessibilityLabel={t('product.scanAnother')}
              onPress={() => router.replace('/scanner')}
            />
          }
        />
      }
      footer={
        <>
          <ProductAttachOffer draft={draft} />
          <ProductActions draft={draft} />
        </>
      }
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SWAP_OFFSET)}
    >
      {children}
    </Screen>
  );
}
