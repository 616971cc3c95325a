import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

type CalloutCardProps = {
  icon: IconComponent;
  title: string;
  message: string;
  onPress: () => void;
};

/** A highlighted invitation to another screen. */
export function CalloutCard({ icon, title, message, onPress }: CalloutCardProps) {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <Card tone="brand" onPress={onPress} style={styles.card}>
      {!isStacked && <Icon icon={icon} tone="brand" size={26} />}
      <View style={styles.body}>
        <Text variant="rowTitle" tone="brand">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="brand" size={18} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
}));
