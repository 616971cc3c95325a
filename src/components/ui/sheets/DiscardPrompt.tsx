import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

type DiscardPromptProps = { onDiscard: () => void; onKeepEditing: () => void };

/** Takes the place of a sheet's footer, since a second modal cannot open over the first. */
export function DiscardPrompt({ onDiscard, onKeepEditing }: DiscardPromptProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text
        accessibilityRole="alert"
        accessibilityLiveRegion="polite"
        variant="rowTitle"
        align="center"
      >
        {t('fields.discardQuestion')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('fields.discard')}
          onPress={onDiscard}
          style={styles.button}
        />
        <Button label={t('fields.keepEditing')} onPress={onKeepEditing} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
