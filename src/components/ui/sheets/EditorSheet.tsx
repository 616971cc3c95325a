import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { createStyles } from '@/hooks/useTheme';

import { Sheet } from './Sheet';

type EditorSheetProps = {
  title: string;
  isDirty: boolean;
  onSave: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that edits one record. */
export function EditorSheet({ onSave, onDelete, ...sheetProps }: EditorSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const footer = (
    <View style={styles.actions}>
      {onDelete && (
        <IconButton
          icon={Trash}
          tone="error"
          accessibilityLabel={t('common.delete')}
          onPress={onDelete}
        />
      )}
      <Button label={t('common.save')} onPress={onSave} style={styles.button} />
    </View>
  );
  return <Sheet visible footer={footer} {...sheetProps} />;
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
}));
