import type { BarcodeType, ScanningResult } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { ErrorState } from '@/components/ui/feedback/ErrorState';
import type { IconComponent } from '@/components/ui/Icon';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Screen } from '@/components/ui/layout/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useTheme } from '@/hooks/useTheme';

import { CameraDenied } from './CameraDenied';
import { CameraPreview } from './CameraPreview';
import type { FrameShape } from './ScanFrame';
import { useCameraAccess } from './useCameraAccess';

interface ScannerViewProps {
  title: string;
  hint: string;
  barcodeTypes: BarcodeType[];
  frameShape: FrameShape;
  /** The way to enter a code without the camera, offered in every state. */
  manualEntry: { label: string; icon: IconComponent; onPress: () => void };
  onScan: (result: ScanningResult) => void;
  /** Feedback on the last scan, shown above the manual entry button in the app's own theme. */
  children?: ReactNode;
}

/** A scanner for any kind of code: the camera, or the reason why it cannot be used. */
export function ScannerView({ manualEntry, children, ...previewProps }: ScannerViewProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const access = useCameraAccess();
  const [hasMountFailed, setHasMountFailed] = useState(false);

  const manualEntryButton = <Button variant="secondary" {...manualEntry} />;

  if (access.status === 'denied' || hasMountFailed) {
    return (
      <Screen header={<BackHeader title={previewProps.title} />} footer={manualEntryButton}>
        {children}
        {access.status === 'denied' ? (
          <CameraDenied access={access} />
        ) : (
          <ErrorState
            title={t('scanner.cameraFailed.title')}
            message={t('scanner.cameraFailed.message')}
            onRetry={() => setHasMountFailed(false)}
          />
        )}
      </Screen>
    );
  }

  return (
    <ThemeProvider scheme="dark">
      <CameraPreview
        {...previewProps}
        hasPermission={access.status === 'granted'}
        feedback={<ThemeProvider scheme={scheme}>{children}</ThemeProvider>}
        action={manualEntryButton}
        onMountError={() => setHasMountFailed(true)}
      />
    </ThemeProvider>
  );
}
