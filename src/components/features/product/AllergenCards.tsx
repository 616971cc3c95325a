import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Card } from '@/components/ui/layout/Card';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { getAllergenStatus } from '@/domain/avoidance';
import { ALLERGENS, type Presence, type Product } from '@/domain/product';
import { useScaledBasis } from '@/hooks/useScaledBasis';
import { createStyles } from '@/hooks/useTheme';

import { ALLERGEN_ICONS } from './allergenAppearance';

const PRESENCE_TONES: Record<Presence, Tone> = { yes: 'error', no: 'good', unknown: 'warning' };

export function AllergenCards({ product }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardBasis = useScaledBasis(150);

  return (
    <View style={styles.cards}>
      {ALLERGENS.map((allergen) => {
        const { presence, note } = getAllergenStatus(product, allergen);
        return (
          <Card key={allergen} style={[styles.card, cardBasis]}>
            <IconTile icon={ALLERGEN_ICONS[allergen]} tone={PRESENCE_TONES[presence]} />
            <View accessible style={styles.details}>
              <Text variant="rowTitle">{t(`allergens.name.${allergen}`)}</Text>
              <Text variant="caption" tone="muted">
                {t(`allergens.status.${note ?? presence}`)}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  details: { flex: 1 },
}));
