import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/rows/RowGroup';
import { ValueRow } from '@/components/ui/rows/ValueRow';
import { Sheet } from '@/components/ui/sheets/Sheet';
import type { Product } from '@/domain/product';
import { getScoreTerms, type ScoreTerm } from '@/domain/score';
import { useLanguage } from '@/i18n/useLanguage';

import { formatBasis, formatPoints } from './formatNutrient';
import { ScoreMethod } from './ScoreMethod';

const TERM_LABEL_KEYS = {
  base: 'score.explanation.base',
  addedSugar: 'nutrition.highIn.addedSugar',
  saturatedFat: 'nutrition.highIn.saturatedFat',
  sodium: 'nutrition.highIn.sodium',
  energy: 'score.explanation.energy',
  fiber: 'score.explanation.fiber',
  protein: 'score.explanation.protein',
} as const satisfies Record<ScoreTerm['kind'], string>;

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
      <ScoreMethod basis={formatBasis(product)} />
    </Sheet>
  );
}
