import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import MaskInput from 'react-native-mask-input';

import { useToast } from '@/components/ui/feedback/Toast';
import { useInputProps } from '@/components/ui/fields/useInputProps';
import { formatPriceText, usePriceInput } from '@/components/ui/fields/usePriceInput';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { getPricingUnit, getUnitLabel } from '@/domain/quantity';
import { useListActions } from '@/hooks/useList';
import { createStyles } from '@/hooks/useTheme';
import type { ListItem } from '@/types/api';

const MIN_WIDTH = 82;
const CURRENCY_SIGN_AND_PADDING_WIDTH = 41;
const CHARACTER_WIDTH = 8.2;
const UNIT_LINE_HEIGHT = 15;

type ItemPriceInputProps = { item: ListItem; onFocus?: () => void; onBlur?: () => void };

/** The price box of a row. Every keystroke is saved, so leaving the screen loses nothing. */
export function ItemPriceInput({ item, onFocus, onBlur }: ItemPriceInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputProps = useInputProps();
  const showToast = useToast();
  const { setPrice } = useListActions();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? formatPriceText(item.pricePaid);

  const maskInputProps = usePriceInput(text, {
    onChange: (nextText, price) => {
      setTypedText(nextText);
      if (price !== item.pricePaid) setPrice(item.id, price);
    },
    onError: (message) => showToast({ message, tone: 'warning' }),
  });

  const width = Math.max(
    MIN_WIDTH,
    CURRENCY_SIGN_AND_PADDING_WIDTH + text.length * CHARACTER_WIDTH,
  );
  const pricingUnit = getPricingUnit(item.unit);
  const showsUnit = pricingUnit !== 'un' && text !== '';
  const scale = Math.min(fontScale, MAX_FONT_SCALE.text);
  const sizeStyle = {
    width: width * scale,
    ...(showsUnit && { paddingBottom: UNIT_LINE_HEIGHT * scale }),
  };

  return (
    <View>
      <MaskInput
        {...inputProps}
        {...maskInputProps}
        accessibilityLabel={t('fields.priceOf', { name: item.name })}
        placeholder={t(`fields.pricePlaceholder.${pricingUnit}`)}
        accessibilityHint={t(`fields.priceLabel.${pricingUnit}`)}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          setTypedText(null);
          onBlur?.();
        }}
        style={[styles.input, text !== '' && styles.filled, isFocused && styles.focused, sizeStyle]}
      />
      {showsUnit && (
        <Text aria-hidden variant="tab" tone="muted" style={styles.unit}>
          /{getUnitLabel(pricingUnit)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  input: {
    minHeight: 44,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.inset,
    color: colors.text,
    fontSize: 14,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    // The border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Under the amount, as on a shelf label, so that it takes no width from the name.
  unit: { position: 'absolute', right: 10, bottom: spacing.xs, pointerEvents: 'none' },
  filled: { fontWeight: '700' },
  focused: { borderColor: colors.brand, backgroundColor: colors.card },
}));
