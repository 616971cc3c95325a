import { type BarcodeType, CameraView, type ScanningResult } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ToastOutlet } from '@/components/ui/feedback/ToastOutlet';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { createStyles } from '@/hooks/useTheme';

import { type FrameShape, ScanFrame } from './ScanFrame';
import { useIsScreenVisible } from './useIsScreenVisible';

interface CameraPreviewProps {
  title: string;
  hint: string;
  barcodeTypes: BarcodeType[];
  frameShape: FrameShape;
  hasPermission: boolean;
  footer: ReactNode;
  onScan: (result: ScanningResult) => void;
  onMountError: () => void;
}

/** The full-screen camera and its controls. The camera is released whenever it is not on screen. */
export function CameraPreview({
  title,
  hint,
  barcodeTypes,
  frameShape,
  hasPermission,
  footer,
  onScan,
  onMountError,
}: CameraPreviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const goBack = useGoBack();
  const isVisible = useIsScreenVisible();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.page}>
      {isVisible && <StatusBar style="light" />}
      {isVisible && hasPermission && (
        <CameraView
          // Android reads the barcode types only when the camera starts.
          key={Platform.OS === 'android' ? barcodeTypes.join() : undefined}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes }}
          onBarcodeScanned={onScan}
          onMountError={onMountError}
        />
      )}
      <View style={styles.target}>
        <ScanFrame shape={frameShape} />
        <Text variant="rowTitle" align="center" style={styles.hint}>
          {hint}
        </Text>
      </View>
      <SafeAreaView style={styles.controls}>
        <View style={styles.header}>
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={goBack} />
          <Text variant="heading" align="center" accessibilityRole="header" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'filled' : 'outlined'}
            accessibilityLabel={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <View style={styles.footer}>
          <ToastOutlet />
          {footer}
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  // The bottom inset keeps the frame clear of the confirmation cards. The hint is drawn after the
  // frame, whose shadow would otherwise dim it, and the reversed column puts it above.
  target: {
    position: 'absolute',
    inset: 0,
    bottom: '18%',
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  hint: { paddingHorizontal: spacing.xl },
  controls: { flex: 1, justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  footer: { gap: spacing.md, padding: spacing.lg },
}));
