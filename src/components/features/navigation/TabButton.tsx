import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { MAX_FONT_SCALE } from '@/constants/typography';

import type { Tab } from './tabs';

type TabButtonProps = { tab: Tab; isSelected: boolean; onPress: () => void };

export function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const tone = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.tab}
    >
      <Icon icon={tab.icon} tone={tone} size={22} />
      <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {t(tab.labelKey)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.full,
  },
});
