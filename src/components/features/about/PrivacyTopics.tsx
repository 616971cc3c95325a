import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';

const TOPICS = [
  { name: 'device', icon: Smartphone, tone: 'brand' },
  { name: 'server', icon: Server, tone: 'accent' },
  { name: 'receipts', icon: QrCode, tone: 'warning' },
  { name: 'referencePrices', icon: Users, tone: 'good' },
  { name: 'lookups', icon: ScanBarcode, tone: 'accent' },
] as const;

export function PrivacyTopics() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {TOPICS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.topic}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="rowTitle">{t(`about.topics.${name}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`about.topics.${name}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: 10, padding: sizes.rowPadding },
  texts: { flex: 1, gap: 2 },
});
