import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const PARAGRAPHS = ['formula', 'bands', 'flags', 'otherScales'] as const;

/** Explains the score in words. `basis` is the amount that the nutrients refer to, such as "100 g". */
export function ScoreMethod({ basis }: { basis: string }) {
  const { t } = useTranslation();
  return PARAGRAPHS.map((paragraph) => (
    <View key={paragraph} style={styles.paragraph}>
      <Text variant="rowTitle" accessibilityRole="header">
        {t(`score.explanation.headings.${paragraph}`)}
      </Text>
      <Text variant="caption" tone="secondary">
        {t(`score.explanation.${paragraph}`, { basis })}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ paragraph: { gap: 2, paddingHorizontal: spacing.xs } });
