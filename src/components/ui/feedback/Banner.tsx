import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTintStyles } from '@/components/ui/toneStyles';
import type { Tone } from '@/constants/colors';
import { createStyles } from '@/hooks/useTheme';

type BannerProps = {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function Banner({ tone, icon, title, message, action }: BannerProps) {
  const styles = useStyles();
  const tints = useTintStyles();
  return (
    <View style={[styles.banner, tints[tone]]}>
      <Icon icon={icon} tone={tone} size={22} />
      <View style={styles.body}>
        <View
          accessible
          accessibilityRole={tone === 'error' ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
        >
          <Text variant="rowTitle" tone={tone}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="chip" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: 44,
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tile,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
