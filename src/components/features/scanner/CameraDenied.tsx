import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

import type { CameraAccess } from './useCameraAccess';

export function CameraDenied({ access }: { access: CameraAccess }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CameraOff}
      title={t('scanner.permission.title')}
      message={t('scanner.permission.message')}
    >
      {access.canAskAgain && (
        <Button label={t('scanner.permission.allow')} onPress={access.requestAccess} />
      )}
      <Button
        label={t('scanner.permission.openSettings')}
        variant={access.canAskAgain ? 'text' : 'primary'}
        onPress={() => void openSettings()}
      />
    </EmptyState>
  );
}
