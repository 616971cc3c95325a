import { useLayoutEffect } from 'react';

import { useLanguagePreference } from '@/hooks/usePreferences';
import { getDeviceLanguage, i18n } from '@/i18n';

/** Switches to the chosen language, else the phone's. */
export function useApplyLanguage(): void {
  const preference = useLanguagePreference();
  useLayoutEffect(() => {
    const language = preference === 'system' ? getDeviceLanguage() : preference;
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [preference]);
}
