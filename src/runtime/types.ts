import type { Billing } from '@/services/billing/billing';
import type { FileSharing } from '@/services/files/types';
import type { KeyValueStorage } from '@/services/storage/types';

type Unsubscribe = () => void;

/** Everything that the runtime needs from the phone. */
export interface DeviceServices {
  appVersion: string;
  storage: KeyValueStorage;
  /** Encrypted, and excluded from device backups. */
  secureStorage: KeyValueStorage;
  billing: Billing;
  fileSharing: FileSharing;
  generateId(): string;
  getTimeMs(): number;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToAppState(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface RuntimeOptions extends DeviceServices {
  /** The API's origin, without a path. */
  apiUrl: string;
  openFoodFactsUrl: string;
  /** How Open Food Facts can reach the operator. The default is `apiUrl`. */
  operatorContact?: string;
}
