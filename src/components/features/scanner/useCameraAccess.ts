import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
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
  // A prompt that is dismissed without an answer leaves the status undetermined.
  const [hasAsked, setHasAsked] = useState(false);
  const shouldAsk = permission?.status === 'undetermined' && !hasAsked;

  useEffect(() => {
    if (shouldAsk) void requestPermission().then(() => setHasAsked(true));
  }, [shouldAsk, requestPermission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void getPermission();
    });
    return () => subscription.remove();
  }, [getPermission]);

  const decidedStatus = permission?.granted ? 'granted' : 'denied';
  return {
    status: !permission || shouldAsk ? 'pending' : decidedStatus,
    canAskAgain: permission?.canAskAgain ?? true,
    requestAccess: () => void requestPermission(),
  };
}
