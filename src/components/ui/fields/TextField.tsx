import { type ComponentProps, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type ViewStyle } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useAutoFocus } from './useAutoFocus';
import { useInputProps } from './useInputProps';

export type TextFieldProps = Omit<ComponentProps<typeof TextInput>, 'style'> & {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder explains it. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  leading,
  trailing,
  style,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inputProps = useInputProps();
  const inputRef = useAutoFocus(autoFocus, ref);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      style={style}
    >
      {leading}
      <TextInput
        accessibilityLabel={label}
        {...inputProps}
        {...props}
        ref={inputRef}
        style={[inputProps.style, props.multiline && styles.multiline]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // iOS draws multiline text from the top, so the input is centred instead of stretched.
  multiline: { alignSelf: 'center', maxHeight: 120 },
});
