import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/IconButton';

import { ListOptionsSheet } from './ListOptionsSheet';
import { RenameListSheet } from './RenameListSheet';

export function ListMenu() {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'options' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('listMenu.title')}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <ListOptionsSheet onRename={() => setOpenSheet('rename')} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <RenameListSheet onClose={closeSheet} />}
    </>
  );
}
