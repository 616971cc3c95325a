import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useToast } from '@/components/ui/feedback/Toast';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { formatListAsText } from '@/domain/listText';
import { useListItems, useListName } from '@/hooks/useList';
import { useIsGroupedByAisle, usePreferenceActions } from '@/hooks/usePreferences';

type ListOptionsSheetProps = { onRename: () => void; onClose: () => void };

export function ListOptionsSheet({ onRename, onClose }: ListOptionsSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = useListName() || t('list.title');
  const items = useListItems();
  const isGroupedByAisle = useIsGroupedByAisle();
  const { setGroupedByAisle } = usePreferenceActions();

  // iOS presents the share sheet from this modal, so the modal stays open until sharing ends.
  async function shareList() {
    try {
      await Share.share({ message: formatListAsText(name, items) });
    } catch {
      showToast({ message: t('listMenu.shareFailed'), tone: 'error' });
    }
    onClose();
  }

  return (
    <Sheet visible title={t('listMenu.title')} onClose={onClose}>
      <RowGroup>
        <SwitchRow
          icon={Signpost}
          iconTone="warning"
          title={t('listMenu.groupByAisle')}
          subtitle={t('listMenu.groupByAisleMessage')}
          checked={isGroupedByAisle}
          onChange={setGroupedByAisle}
        />
        <Row
          chevron
          icon={Pencil}
          title={t('listMenu.rename')}
          subtitle={name}
          onPress={onRename}
        />
        {items.length > 0 && (
          <Row
            chevron
            icon={Share2}
            iconTone="accent"
            title={t('listMenu.share')}
            subtitle={t('listMenu.shareMessage')}
            onPress={shareList}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
