import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import {
  useLanguagePreference,
  usePreferenceActions,
  useThemePreference,
} from '@/hooks/usePreferences';

import { PreferenceRow } from './PreferenceRow';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'pt-BR', 'en'] as const;

export function AppSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useThemePreference();
  const language = useLanguagePreference();
  const { setTheme, setLanguage } = usePreferenceActions();
  return (
    <Section title={t('account.app')}>
      <RowGroup>
        <PreferenceRow
          icon={Moon}
          iconTone="accent"
          title={t('account.appearance')}
          values={THEMES}
          value={theme}
          getLabel={(value) => t(`account.themes.${value}`)}
          onChange={setTheme}
        />
        <PreferenceRow
          icon={Languages}
          iconTone="warning"
          title={t('account.language')}
          values={LANGUAGES}
          value={language}
          getLabel={(value) => t(`account.languages.${value}`)}
          onChange={setLanguage}
        />
        <Row
          chevron
          icon={Info}
          title={t('about.title')}
          onPress={() => router.navigate('/about')}
        />
      </RowGroup>
    </Section>
  );
}
