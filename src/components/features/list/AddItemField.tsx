import { useRouter } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { itemNameFieldSchema } from '@/components/ui/fieldSchemas';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useListActions } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';

export function AddItemField() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const styles = useStyles();
  const router = useRouter();
  const showToast = useToast();
  const { addItem } = useListActions();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitText() {
    if (!hasText) return;
    const name = itemNameFieldSchema.safeParse(text);
    if (!name.success) return setError(name.error.issues[0]?.message);
    const result = addItem({ name: name.data });
    if (!result.ok) return setError(getErrorMessage(result.code));
    if (result.isMerged) {
      showToast({ message: t('list.merged', { name: name.data }), onUndo: result.undo });
    }
    setText('');
  }

  return (
    <TextField
      hideLabel
      label={t('list.addLabel')}
      placeholder={t('list.addPlaceholder')}
      value={text}
      error={error}
      onChangeText={changeText}
      onSubmitEditing={submitText}
      submitBehavior="submit"
      leading={<Icon icon={Plus} tone="muted" size={20} />}
      trailing={
        <IconButton
          icon={hasText ? ArrowUp : ScanBarcode}
          variant="plain"
          tone="brand"
          accessibilityLabel={t(hasText ? 'list.add' : 'list.scan')}
          onPress={hasText ? submitText : () => router.push('/scanner?mode=list')}
          style={styles.button}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ button: { marginRight: -spacing.md } }));
