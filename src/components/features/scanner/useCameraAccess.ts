import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
  status: 'pending' | 'granted' | 'denied';
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
  requestAccess: () => void;
}

/** Asks for the camera on first use, and reads the permission again on return from the settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isUndetermined) void requestPermission();
  }, [isUndetermined, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  const answer = permission?.granted ? 'granted' : 'denied';
  return {
    status: !permission || isUndetermined ? 'pending' : answer,
    canAskAgain: permission?.canAskAgain ?? true,
    requestAccess: () => void requestPermission(),
  };
}
