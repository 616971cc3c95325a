import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/i18n/useLanguage';

const PRODUCT_PAGE_URLS = {
  'pt-BR': 'https://br.openfoodfacts.org/produto',
  en: 'https://world.openfoodfacts.org/product',
};

/** The disclaimer, and the attribution that the Open Food Facts licences require. */
export function ProductCredit({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();

  return (
    <View style={styles.credit}>
      <Text variant="caption" tone="muted" align="center">
        {t('common.disclaimer')}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {t('product.credit')}
      </Text>
      <Button
        variant="text"
        size="small"
        icon={ExternalLink}
        label={t('product.openSource')}
        onPress={() => void openURL(`${PRODUCT_PAGE_URLS[language]}/${barcode}`)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  credit: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
}));
