import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScoreMethod } from '@/components/features/product/ScoreMethod';
import { Banner } from '@/components/ui/feedback/Banner';
import { HeroIcon } from '@/components/ui/HeroIcon';
import { Icon } from '@/components/ui/Icon';
import { BackHeader } from '@/components/ui/layout/BackHeader';
import { Card } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

import { PrivacyTopics } from './PrivacyTopics';

const CREDITS = [
  {
    name: 'Open Food Facts',
    messageKey: 'about.openFoodFacts',
    url: 'https://world.openfoodfacts.org',
  },
  { name: 'Lucide', messageKey: 'about.lucide', url: 'https://lucide.dev' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <View style={styles.introduction}>
        <HeroIcon icon={Logo} size="small" />
        <Text variant="subtitle" align="center">
          {t('common.appName')}
        </Text>
        <Text tone="secondary" align="center">
          {t('about.promise')}
        </Text>
      </View>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('about.disclaimerTitle')}
        message={t('common.disclaimer')}
      />
      <Section title={t('about.storage')}>
        <PrivacyTopics />
      </Section>
      <Section title={t('about.score')}>
        <Card style={styles.method}>
          <ScoreMethod basis={t('about.scoreBasis')} />
        </Card>
      </Section>
      <Section title={t('about.credits')}>
        <RowGroup>
          {CREDITS.map(({ name, messageKey, url }) => (
            <Row
              key={name}
              accessibilityRole="link"
              title={name}
              subtitle={t(messageKey)}
              trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
              onPress={() => void openURL(url)}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="caption" tone="muted" align="center">
        {t('about.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  method: { gap: spacing.md, paddingHorizontal: 10 },
});
