import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/fields/FieldError';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { createStyles, useTheme } from '@/hooks/useTheme';

import { CODE_LENGTH, parseSignInCode } from './signInCode';

type CodeFieldProps = { value: string; onChange: (code: string) => void; error?: string };

/** One invisible input lies over the boxes, so paste, autofill and screen readers see one field. */
export function CodeField({ value, onChange, error }: CodeFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <Text variant="subtitle" tabular maxFontSizeMultiplier={MAX_FONT_SCALE.title}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          accessibilityLabel={t('signIn.codeLabel')}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={(text) => onChange(parseSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
}));
