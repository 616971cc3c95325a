import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { HeroIcon } from '@/components/ui/HeroIcon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsStacked } from '@/hooks/useIsCompact';

/** Below this height, in text-scaled points, the emblem gives its room to the plans. */
const MIN_HEIGHT_FOR_EMBLEM = 820;

export function PaywallHeader() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { height, fontScale } = useWindowDimensions();
  const hasEmblem = height / fontScale >= MIN_HEIGHT_FOR_EMBLEM;
  const hasTagline = !useIsStacked();
  const align = hasEmblem ? 'center' : 'left';
  return (
    <View style={styles.header}>
      {hasEmblem && <HeroIcon icon={Sparkles} size="small" />}
      <View>
        <View style={!hasEmblem && styles.besideButton}>
          <Text accessibilityRole="header" variant="title" align={align}>
            {t('paywall.title')}
          </Text>
        </View>
        {hasTagline && (
          <Text tone="secondary" align={align}>
            {t('paywall.tagline')}
          </Text>
        )}
      </View>
      <IconButton
        icon={X}
        accessibilityLabel={t('common.close')}
        onPress={goBack}
        style={styles.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  besideButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  close: { position: 'absolute', top: 0, right: 0 },
});
