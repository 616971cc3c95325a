import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { createStorageEntry } from '@/services/storage/storageEntry';
import type { KeyValueStorage } from '@/services/storage/types';

const avoidancesSchema = z.object({ avoidGluten: z.boolean(), avoidLactose: z.boolean() });
const appearanceSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'pt-BR', 'en']),
  isGroupedByAisle: z.boolean(),
});

export type Avoidances = z.infer<typeof avoidancesSchema>;
type Appearance = z.infer<typeof appearanceSchema>;
export type ThemePreference = Appearance['theme'];
export type LanguagePreference = Appearance['language'];

export interface PreferencesState {
  /** Null until the shopper answers or skips the avoidance question. */
  avoidances: Avoidances | null;
  appearance: Appearance;
  hasSaveFailed: boolean;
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

  function updatePreferences(changes: Partial<PreferencesState>): void {
    store.setState(changes);
    const { avoidances, appearance } = store.getState();
    Promise.all([avoidancesEntry.write(avoidances), appearanceEntry.write(appearance)]).then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  }

  function updateAppearance(changes: Partial<Appearance>): void {
    updatePreferences({ appearance: { ...store.getState().appearance, ...changes } });
  }

  return {
    store,
    async load(): Promise<void> {
      const [avoidances, appearance] = await Promise.all([
        avoidancesEntry.read(),
        appearanceEntry.read(),
      ]);
      store.setState({ avoidances, appearance: appearance ?? DEFAULT_APPEARANCE });
    },
    async clear(): Promise<void> {
      store.setState(store.getInitialState());
      await Promise.all([avoidancesEntry.write(null), appearanceEntry.write(null)]);
    },
    setAvoidances(changes: Partial<Avoidances>): void {
      const current = store.getState().avoidances ?? NO_AVOIDANCES;
      updatePreferences({ avoidances: { ...current, ...changes } });
    },
    setTheme: (theme: ThemePreference) => updateAppearance({ theme }),
    setGroupedByAisle: (isGroupedByAisle: boolean) => updateAppearance({ isGroupedByAisle }),
    setLanguage: (language: LanguagePreference) => updateAppearance({ language }),
  };
}

export type Preferences = ReturnType<typeof createPreferences>;
