import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { TextField } from '@/components/ui/fields/TextField';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { normalizeName } from '@/domain/names';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsPro } from '@/hooks/useIsPro';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const getErrorMessage = useErrorMessage();
  const { deleteAccount, isDeleting } = useDeleteAccount();
  const [typedWord, setTypedWord] = useState('');
  const [error, setError] = useState<string>();
  const word = t('account.deletion.word');
  const isConfirmed = normalizeName(typedWord) === normalizeName(word);

  // Success ends the session, which replaces this screen with Welcome.
  async function confirmDeletion() {
    setError(undefined);
    const result = await deleteAccount();
    if (!result.ok) setError(getErrorMessage(result.code));
  }

  // The field is in the footer, so that it stays above the keyboard however long the text is.
  const footer = (
    <>
      <TextField
        label={t('account.deletion.fieldLabel', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typedWord}
        error={error}
        onChangeText={setTypedWord}
      />
      <Button
        variant="danger"
        label={t('account.deletion.confirm')}
        disabled={!isConfirmed}
        loading={isDeleting}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Sheet visible title={t('account.deletion.title')} footer={footer} onClose={onClose}>
      <Text tone="secondary" style={styles.message}>
        {t('account.deletion.message')}
      </Text>
      {isPro && (
        <Banner
          tone="warning"
          icon={Sparkles}
          title={t('account.deletion.subscriptionTitle')}
          message={t('account.deletion.subscriptionMessage')}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
