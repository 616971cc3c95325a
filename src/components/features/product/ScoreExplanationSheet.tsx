import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Product } from '@/domain/product';
import { getScoreTerms, type ScoreTerm } from '@/domain/score';
import { createStyles } from '@/hooks/useTheme';
import { useLanguage } from '@/i18n/useLanguage';

import { formatBasis, formatPoints } from './formatNutrient';

const TERM_LABEL_KEYS = {
  base: 'score.explanation.base',
  addedSugar: 'nutrition.highIn.addedSugar',
  saturatedFat: 'nutrition.highIn.saturatedFat',
  sodium: 'nutrition.highIn.sodium',
  energy: 'score.explanation.energy',
  fiber: 'score.explanation.fiber',
  protein: 'score.explanation.protein',
} as const satisfies Record<ScoreTerm['kind'], string>;

const PARAGRAPHS = ['formula', 'bands', 'flags', 'otherScales'] as const;

function getTermTone({ kind, points }: ScoreTerm) {
  if (kind === 'base' || points === 0) return 'text';
  return points > 0 ? 'good' : 'error';
}

interface ScoreExplanationSheetProps {
  visible: boolean;
  product: Product;
  onClose: () => void;
}

export function ScoreExplanationSheet({ visible, product, onClose }: ScoreExplanationSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const terms = getScoreTerms(product);

  return (
    <Sheet visible={visible} title={t('score.explanation.title')} onClose={onClose}>
      {terms && (
        <RowGroup>
          {terms.map(({ kind, points }) => (
            <ValueRow
              key={kind}
              label={t(TERM_LABEL_KEYS[kind])}
              value={kind === 'base' ? String(points) : formatPoints(points, language)}
              valueTone={getTermTone({ kind, points })}
            />
          ))}
          <ValueRow label={t('score.label')} value={`${product.score} ${t('score.outOf')}`} />
        </RowGroup>
      )}
      {PARAGRAPHS.map((paragraph) => (
        <View key={paragraph} style={styles.paragraph}>
          <Text variant="rowTitle" accessibilityRole="header">
            {t(`score.explanation.headings.${paragraph}`)}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`score.explanation.${paragraph}`, { basis: formatBasis(product) })}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  paragraph: { gap: 2, paddingHorizontal: spacing.xs },
}));
