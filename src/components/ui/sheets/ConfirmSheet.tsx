import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text tone="secondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.xs } });
