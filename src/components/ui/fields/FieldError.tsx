import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { InlineIcon } from '@/components/ui/InlineIcon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function FieldError({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <InlineIcon icon={CircleAlert} tone="error" size={16} />
      <Text accessibilityRole="alert" variant="caption" tone="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
