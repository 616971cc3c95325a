import type { CameraViewProps } from 'expo-camera';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

type PermissionStatus = 'granted' | 'denied' | 'undetermined';

let permissionStatus: PermissionStatus = 'granted';
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createPermission(status: PermissionStatus) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function setCameraPermission(status: PermissionStatus) {
  permissionStatus = status;
  listeners.forEach((listener) => listener());
}

async function getPermission() {
  return createPermission(permissionStatus);
}

/** The shopper accepts the system prompt, unless the permission is already denied. */
async function requestPermission() {
  if (permissionStatus === 'undetermined') setCameraPermission('granted');
  return getPermission();
}

export function useCameraPermissions() {
  const status = useSyncExternalStore(subscribe, () => permissionStatus);
  return [createPermission(status), requestPermission, getPermission];
}

export function CameraView(props: CameraViewProps) {
  return <View {...props} testID="camera" />;
}
