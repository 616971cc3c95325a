import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Avoidances } from '@/domain/avoidance';
import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

const avoidancesSchema = z.object({ avoidGluten: z.boolean(), avoidLactose: z.boolean() });
const appearanceSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'pt-BR', 'en']),
  isGroupedByAisle: z.boolean(),
});

type Appearance = z.infer<typeof appearanceSchema>;
export type ThemePreference = Appearance['theme'];
export type LanguagePreference = Appearance['language'];

export interface PreferencesState {
  /** Null until the shopper answers or skips the avoidance question. */
  avoidances: Avoidances | null;
  appearance: Appearance;
  hasSaveFailed: boolean;
  /** Secure storage has avoidances that could not be read, so warnings are off. */
  hasLoadFailed: boolean;
}

export const NO_AVOIDANCES: Avoidances = { avoidGluten: false, avoidLactose: false };
const DEFAULT_APPEARANCE: Appearance = {
  theme: 'system',
  language: 'system',
  isGroupedByAisle: false,
};

export function createPreferences(storage: KeyValueStorage, secureStorage: KeyValueStorage) {
  const store = createStore<PreferencesState>(() => ({
    avoidances: null,
    appearance: DEFAULT_APPEARANCE,
    hasSaveFailed: false,
    hasLoadFailed: false,
  }));
  // Avoidances are health data: secure storage keeps them out of device backups.
  const avoidancesEntry = createStorageEntry(secureStorage, {
    key: 'avoidances',
    version: 1,
    schema: avoidancesSchema,
  });
  const appearanceEntry = createStorageEntry(storage, {
    key: 'appearance',
    version: 1,
    schema: appearanceSchema,
  });

  function trackWrite(write: Promise<void>): void {
    write.then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  }

  function updateAppearance(changes: Partial<Appearance>): void {
    const appearance = { ...store.getState().appearance, ...changes };
    store.setState({ appearance });
    trackWrite(appearanceEntry.write(appearance));
  }

  async function loadAvoidances(): Promise<void> {
    try {
      store.setState({ avoidances: await avoidancesEntry.readStrictly(), hasLoadFailed: false });
    } catch {
      store.setState({ hasLoadFailed: true });
    }
  }

  return {
    store,
    async load(): Promise<void> {
      const [appearance] = await Promise.all([appearanceEntry.read(), loadAvoidances()]);
      store.setState({ appearance: appearance ?? DEFAULT_APPEARANCE });
    },
    async retryLoad(): Promise<void> {
      if (store.getState().hasLoadFailed) await loadAvoidances();
    },
    async clear(): Promise<void> {
      store.setState(store.getInitialState());
      await Promise.all([avoidancesEntry.write(null), appearanceEntry.write(null)]);
    },
    setAvoidances(changes: Partial<Avoidances>): void {
      const avoidances = { ...NO_AVOIDANCES, ...store.getState().avoidances, ...changes };
      store.setState({ avoidances });
      // Skipping the question must not erase choices that a later read may still recover.
      if (store.getState().hasLoadFailed && Object.keys(changes).length === 0) return;
      store.setState({ hasLoadFailed: false });
      trackWrite(avoidancesEntry.write(avoidances));
    },
    setTheme: (theme: ThemePreference) => updateAppearance({ theme }),
    setGroupedByAisle: (isGroupedByAisle: boolean) => updateAppearance({ isGroupedByAisle }),
    setLanguage: (language: LanguagePreference) => updateAppearance({ language }),
  };
}

export type Preferences = ReturnType<typeof createPreferences>;
