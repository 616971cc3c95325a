import { type ComponentProps, type ReactNode, useState } from 'react';
import { type StyleProp, TextInput, type ViewStyle } from 'react-native';

import { FieldFrame } from './FieldFrame';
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
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const inputProps = useInputProps();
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
