import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';

import { TextField, type TextFieldProps } from './TextField';

type EntryFieldProps = Omit<TextFieldProps, 'leading' | 'trailing'> & {
  value: string;
  icon?: IconComponent;
  submitLabel: string;
  scanLabel: string;
  /** The text is a search with results, so Return closes the keyboard and adds nothing. */
  isSearching?: boolean;
  /** Called only when there is text. The keyboard stays open for the next entry. */
  onSubmit: () => void;
  onScan: () => void;
};

/** Adds products by typing or scanning. Its button scans while it is empty, and submits otherwise. */
export function EntryField({
  icon = Plus,
  submitLabel,
  scanLabel,
  isSearching = false,
  onSubmit,
  onScan,
  ...props
}: EntryFieldProps) {
  const hasText = props.value.trim() !== '';
  const submitsOnReturn = hasText && !isSearching;
  return (
    <TextField
      hideLabel
      returnKeyType="done"
      {...props}
      submitBehavior={submitsOnReturn ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={submitsOnReturn ? () => onSubmit() : undefined}
      leading={<Icon icon={icon} tone="muted" />}
      trailing={
        <IconButton
          icon={hasText ? ArrowUp : ScanBarcode}
          variant="plain"
          tone="brand"
          accessibilityLabel={hasText ? submitLabel : scanLabel}
          onPress={hasText ? onSubmit : onScan}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
