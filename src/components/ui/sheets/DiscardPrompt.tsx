import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsStacked } from '@/hooks/useIsCompact';

type DiscardPromptProps = { onDiscard: () => void; onKeepEditing: () => void };

/** Takes the place of a sheet's footer, since a second modal cannot open over the first. */
export function DiscardPrompt({ onDiscard, onKeepEditing }: DiscardPromptProps) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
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
      <View style={isStacked ? styles.column : styles.row}>
        <Button
          variant="secondary"
          label={t('fields.discard')}
          onPress={onDiscard}
          style={!isStacked && styles.button}
        />
        <Button
          label={t('fields.keepEditing')}
          onPress={onKeepEditing}
          style={!isStacked && styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  button: { flex: 1 },
});
