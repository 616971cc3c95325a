import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Text } from './Text';

/** A quiet line under a card or a form. */
export function Footnote({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <InlineIcon icon={icon} tone="muted" size={14} />
      </View>
      <Text variant="caption" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
