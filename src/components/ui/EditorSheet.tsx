import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

type EditorSheetProps = {
  title: string;
  isDirty: boolean;
  onSave: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet that edits one record, and asks before it closes with unsaved changes. */
export function EditorSheet({
  title,
  isDirty,
  onSave,
  onDelete,
  onClose,
  children,
}: EditorSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wasCloseRequested, setWasCloseRequested] = useState(false);
  const isConfirmingDiscard = wasCloseRequested && isDirty;

  const footer = (
    <>
      {isConfirmingDiscard && (
        <Text
          accessibilityRole="alert"
          accessibilityLiveRegion="polite"
          variant="rowTitle"
          align="center"
        >
          {t('listItem.discardQuestion')}
        </Text>
      )}
      <View style={styles.actions}>
        {isConfirmingDiscard ? (
          <Button
            variant="secondary"
            label={t('listItem.discard')}
            onPress={onClose}
            style={styles.button}
          />
        ) : (
          onDelete && (
            <IconButton
              icon={Trash}
              tone="error"
              accessibilityLabel={t('common.delete')}
              onPress={onDelete}
            />
          )
        )}
        <Button label={t('common.save')} onPress={onSave} style={styles.button} />
      </View>
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      footer={footer}
      onClose={isDirty ? () => setWasCloseRequested(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
}));
