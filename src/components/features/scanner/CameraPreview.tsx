import { type BarcodeType, CameraView, type ScanningResult } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ToastOutlet } from '@/components/ui/feedback/ToastOutlet';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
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
  feedback: ReactNode;
  action: ReactNode;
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
  feedback,
  action,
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
      <SafeAreaView style={styles.controls}>
        <View style={styles.header}>
          <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={goBack} />
          <Text
            variant="heading"
            align="center"
            accessibilityRole="header"
            maxFontSizeMultiplier={MAX_FONT_SCALE.title}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon={Flashlight}
            variant={isTorchOn ? 'filled' : 'outlined'}
            accessibilityLabel={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <ScanFrame shape={frameShape} hint={hint} />
        <View style={styles.footer}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.feedback}
            contentContainerStyle={styles.feedbackContent}
          >
            <ToastOutlet />
            {feedback}
          </ScrollView>
          {action}
        </View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  controls: { flex: 1 },
  header: {
    // Above the frame's shadow, which dims everything that is drawn before it.
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  // The minimum height has room for one confirmation, so that a scan does not move the frame.
  footer: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    minHeight: '28%',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 0,
  },
  feedback: { flexGrow: 0 },
  feedbackContent: { gap: spacing.sm },
}));
