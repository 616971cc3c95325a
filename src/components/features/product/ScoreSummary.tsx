import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/domain/product';
import { getScoreBand } from '@/domain/score';
import { useScaledBasis } from '@/hooks/useScaledBasis';
import { createStyles } from '@/hooks/useTheme';

import { ScoreExplanationSheet } from './ScoreExplanationSheet';
import { ScoreRing } from './ScoreRing';

const BAND_TONES = { good: 'good', fair: 'warning', poor: 'error' } as const;
const NUTRI_SCORE_TONES = { a: 'good', b: 'good', c: 'neutral', d: 'warning', e: 'error' } as const;
const NOVA_TONES = { 1: 'good', 2: 'neutral', 3: 'neutral', 4: 'warning' } as const;

export function ScoreSummary({ product }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const detailsBasis = useScaledBasis(128);
  const [isExplaining, setIsExplaining] = useState(false);
  const { score, nutriScore, novaGroup } = product;
  const band = score === null ? null : getScoreBand(score);

  return (
    <View style={styles.summary}>
      <ScoreRing score={score} />
      <View style={[styles.details, detailsBasis]}>
        {band ? (
          <Text variant="subtitle" tone={BAND_TONES[band]}>
            {t(`score.band.${band}`)}
          </Text>
        ) : (
          <Text variant="heading" tone="secondary">
            {t('score.incomplete')}
          </Text>
        )}
        {(nutriScore ?? novaGroup) !== null && (
          <View style={styles.scales}>
            {nutriScore && (
              <Pill
                tone={NUTRI_SCORE_TONES[nutriScore]}
                label={`Nutri-Score ${nutriScore.toUpperCase()}`}
              />
            )}
            {novaGroup && <Pill tone={NOVA_TONES[novaGroup]} label={`NOVA ${novaGroup}`} />}
          </View>
        )}
        <Touchable style={styles.link} onPress={() => setIsExplaining(true)}>
          <Text variant="chip" tone="brand" style={styles.linkLabel}>
            {t('score.explanation.title')}
          </Text>
          <Icon icon={ChevronRight} tone="brand" size={16} />
        </Touchable>
      </View>
      <ScoreExplanationSheet
        visible={isExplaining}
        product={product}
        onClose={() => setIsExplaining(false)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes, radii }) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  details: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
  scales: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Negative margins keep a full touch target without spreading the lines apart.
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -spacing.md,
    marginLeft: -spacing.sm,
    marginRight: -spacing.lg,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
  },
  linkLabel: { flexShrink: 1 },
}));
