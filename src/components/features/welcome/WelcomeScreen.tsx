import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
import { useSession, useSessionActions } from '@/hooks/useSession';

/** Below this height, in text-scaled points, the emblem is left out, so that the sign-in button stays in view. */
const MIN_HEIGHT_FOR_EMBLEM = 720;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { height, fontScale } = useWindowDimensions();
  const { endReason } = useSession();
  const { continueAsVisitor } = useSessionActions();

  function scanAsVisitor() {
    continueAsVisitor();
    router.push('/scanner?mode=product');
  }

  return (
    <Screen>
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
          {height / fontScale >= MIN_HEIGHT_FOR_EMBLEM && !endReason && (
            <HeroIcon icon={Logo} size="large" />
          )}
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
            <Row
              accessible
              icon={ScanBarcode}
              title={t('welcome.scanTitle')}
              subtitle={t('welcome.scanMessage')}
            />
            <Row
              accessible
              icon={ListChecks}
              iconTone="accent"
              title={t('welcome.listTitle')}
              subtitle={t('welcome.listMessage')}
            />
            <Row
              accessible
              icon={QrCode}
              iconTone="warning"
              title={t('welcome.receiptTitle')}
              subtitle={t('welcome.receiptMessage')}
            />
          </RowGroup>
        </FadeIn>
      </View>
      <Text variant="fine" tone="muted" align="center">
        {t('common.disclaimer')}
      </Text>
      <View style={styles.actions}>
        <Button
          icon={Mail}
          label={t('common.signIn')}
          onPress={() => router.navigate('/sign-in?from=welcome')}
        />
        <Button variant="text" label={t('welcome.scanWithoutAccount')} onPress={scanAsVisitor} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  brand: { gap: spacing.lg },
  titles: { gap: 6 },
  actions: { gap: spacing.xs, marginBottom: -spacing.lg },
});
