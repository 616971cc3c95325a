import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Banner } from '@/components/ui/feedback/Banner';
import { HeroIcon } from '@/components/ui/HeroIcon';
import { FadeIn } from '@/components/ui/layout/FadeIn';
import { Screen } from '@/components/ui/layout/Screen';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsStacked } from '@/hooks/useIsCompact';
import { useIsShort } from '@/hooks/useIsShort';
import { useSession, useSessionActions } from '@/hooks/useSession';

const FEATURES = [
  { name: 'scan', icon: ScanBarcode, tone: 'brand' },
  { name: 'list', icon: ListChecks, tone: 'accent' },
  { name: 'receipt', icon: QrCode, tone: 'warning' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isShort = useIsShort();
  const isStacked = useIsStacked();
  const { endReason } = useSession();
  const { continueAsVisitor } = useSessionActions();

  function scanAsVisitor() {
    continueAsVisitor();
    router.push('/scanner?mode=product');
  }

  const actions = (
    <View style={[styles.actions, !isStacked && styles.lastInContent]}>
      <Button
        icon={Mail}
        label={t('common.signIn')}
        onPress={() => router.navigate('/sign-in?from=welcome')}
      />
      <Button variant="text" label={t('welcome.scanWithoutAccount')} onPress={scanAsVisitor} />
    </View>
  );

  // Large text would push the actions below the fold.
  return (
    <Screen footer={isStacked && actions}>
      {endReason && (
        <Banner
          tone="accent"
          icon={Info}
          title={t(`welcome.${endReason}.title`)}
          message={t(`welcome.${endReason}.message`)}
        />
      )}
      <View style={styles.introduction}>
        <FadeIn style={styles.brand}>
          {!isShort && !endReason && <HeroIcon icon={Logo} size="large" />}
          <View style={styles.titles}>
            <Text accessibilityRole="header" variant="display" align="center">
              {t('common.appName')}
            </Text>
            <Text variant="lead" tone="secondary" align="center">
              {t('welcome.tagline')}
            </Text>
          </View>
        </FadeIn>
        <FadeIn index={2}>
          <RowGroup>
            {FEATURES.map(({ name, icon, tone }) => (
              <Row
                key={name}
                accessible
                icon={icon}
                iconTone={tone}
                title={t(`welcome.${name}Title`)}
                subtitle={t(`welcome.${name}Message`)}
              />
            ))}
          </RowGroup>
        </FadeIn>
      </View>
      <Text variant="fine" tone="muted" align="center">
        {t('common.disclaimer')}
      </Text>
      {!isStacked && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  brand: { gap: spacing.lg },
  titles: { gap: 6 },
  actions: { gap: spacing.xs },
  lastInContent: { marginBottom: -spacing.lg },
});
