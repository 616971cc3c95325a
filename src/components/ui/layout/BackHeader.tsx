import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/useGoBack';
import { createStyles } from '@/hooks/useTheme';

type BackHeaderProps = { title?: string; trailing?: ReactNode; onBack?: () => void };

/** The header of a screen on the stack. */
export function BackHeader({ title, trailing, onBack }: BackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text
            accessibilityRole="header"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
          >
            {title}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1, paddingRight: spacing.xs },
}));
