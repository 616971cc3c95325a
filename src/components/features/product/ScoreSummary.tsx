import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/constants/typography';
import type { Product } from '@/domain/product';
import { getScoreBand } from '@/domain/score';
import { useIsStacked } from '@/hooks/useIsCompact';
import { createStyles } from '@/hooks/useTheme';

import { ScoreExplanationSheet } from './ScoreExplanationSheet';
import { ScoreRing } from './ScoreRing';

const BAND_TONES = { good: 'good', fair: 'warning', poor: 'error' } as const;
const NUTRI_SCORE_TONES = { a: 'good', b: 'good', c: 'neutral', d: 'warning', e: 'error' } as const;
const NOVA_TONES = { 1: 'good', 2: 'neutral', 3: 'neutral', 4: 'warning' } as const;

export function ScoreSummary({ product }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStacked();
  const [isExplaining, setIsExplaining] = useState(false);
  const { score, nutriScore, novaGroup } = product;
  const band = score === null ? null : getScoreBand(score);
  const references = (
    <>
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
      <Touchable
        style={[styles.link, !isStacked && styles.tightLink]}
        onPress={() => setIsExplaining(true)}
      >
        <Text variant="chip" tone="brand" style={styles.linkLabel}>
          {t('score.explanation.title')}
        </Text>
        <Icon icon={ChevronRight} tone="brand" size={16} />
      </Touchable>
    </>
  );

  return (
    <View style={styles.summary}>
      <ScoreRing score={score} />
      <View style={styles.details}>
        {band ? (
          <Text variant="subtitle" tone={BAND_TONES[band]}>
            {t(`score.band.${band}`)}
          </Text>
        ) : (
          <Text variant="heading" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.title}>
            {t('score.incomplete')}
          </Text>
        )}
        {!isStacked && references}
      </View>
      {isStacked && <View style={[styles.details, styles.fullWidth]}>{references}</View>}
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
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  fullWidth: { minWidth: '100%' },
  scales: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginLeft: -spacing.sm,
    marginRight: -spacing.lg,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
  },
  // A negative margin keeps a full touch target without spreading the lines apart.
  tightLink: { marginVertical: -spacing.md },
  linkLabel: { flexShrink: 1 },
}));
