import type { ScanningResult } from 'expo-camera';

/** On Android `data` is a display form that can drop part of a link. An event can lack both. */
export function readQrText({ raw, data }: ScanningResult): string {
  return raw || data || '';
}
