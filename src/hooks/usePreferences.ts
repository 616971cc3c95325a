import { useStore } from 'zustand';

import type { Avoidances } from '@/domain/avoidance';
import { useRuntime } from '@/runtime/RuntimeProvider';
import {
  type LanguagePreference,
  NO_AVOIDANCES,
  type Preferences,
  type PreferencesState,
  type ThemePreference,
} from '@/stores/preferencesStore';

function usePreference<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useRuntime().preferences.store, selector);
}

export function useAvoidances(): Avoidances {
  return usePreference((state) => state.avoidances ?? NO_AVOIDANCES);
}

export function useHasAnsweredAvoidances(): boolean {
  return usePreference((state) => state.avoidances !== null);
}

export function useThemePreference(): ThemePreference {
  return usePreference((state) => state.appearance.theme);
}

export function useLanguagePreference(): LanguagePreference {
  return usePreference((state) => state.appearance.language);
}

export function useIsGroupedByAisle(): boolean {
  return usePreference((state) => state.appearance.isGroupedByAisle);
}

export function useHasAvoidanceLoadFailed(): boolean {
  return usePreference((state) => state.hasLoadFailed);
}

export function useHasPreferenceSaveFailed(): boolean {
  return usePreference((state) => state.hasSaveFailed);
}

export function usePreferenceActions(): Pick<
  Preferences,
  'setAvoidances' | 'setTheme' | 'setLanguage' | 'setGroupedByAisle'
> {
  return useRuntime().preferences;
}
