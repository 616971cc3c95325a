import { createRuntime, type Runtime } from '@/runtime/createRuntime';

import type { FaultyNetwork, Transport } from './faultyNetwork';
import { createFakeDevice } from '../support/fakeDevice';

export type StorageContents = ReadonlyMap<string, string>;

/** The app's real runtime on a device whose network, clock and power the simulation controls. */
export class SimulatedPhone {
  runtime: Runtime;
  device = createFakeDevice();
  /** The Undo of the last deletion, as long as the app has not restarted. */
  lastDeletion: { itemId: string; undo(): void } | null = null;
  /** The storage after each write since the last request. Power can fail at any of these points. */
  storageHistory: StorageContents[] = [];
  private editTimeMs: number | null = null;

  constructor(
    readonly name: string,
    readonly network: FaultyNetwork,
    private readonly clockOffsetMs: number,
  ) {
    this.runtime = this.createPhoneRuntime();
  }

  /** Runs the synchronous `edit` while the clock reads `timeMs`, plus this phone's offset. */
  editAt<Result>(timeMs: number, edit: () => Result): Result {
    this.editTimeMs = timeMs;
    const result = edit();
    this.editTimeMs = null;
    return result;
  }

  sync(transport: Transport): Promise<void> {
    return this.network.runWithTransport((forwardRequest) => {
      // A power failure cannot undo a write that came before a request.
      this.storageHistory = [this.copyStorage()];
      return transport(forwardRequest);
    }, this.runtime.syncNow);
  }

  /** Kills the app without letting it save, and starts it again on `storageContents`. */
  async restart(storageContents = this.copyStorage()): Promise<void> {
    const { secureStorage } = this.device.services;
    await this.runtime.stop();
    this.device = createFakeDevice();
    this.device.services.secureStorage = secureStorage;
    storageContents.forEach((value, key) => this.device.services.storage.entries.set(key, value));
    this.lastDeletion = null;
    this.runtime = this.createPhoneRuntime();
    await this.runtime.start();
  }

  private copyStorage(): StorageContents {
    return new Map(this.device.services.storage.entries);
  }

  private createPhoneRuntime(): Runtime {
    const { services } = this.device;
    return createRuntime({
      ...services,
      apiUrl: this.network.url,
      openFoodFactsUrl: this.network.url,
      getTimeMs: () => (this.editTimeMs ?? Date.now()) + this.clockOffsetMs,
      storage: {
        ...services.storage,
        setItem: async (key, value) => {
          await services.storage.setItem(key, value);
          this.storageHistory.push(this.copyStorage());
        },
      },
    });
  }
}
