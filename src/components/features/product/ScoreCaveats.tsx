import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/Banner';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/domain/product';
import { getMissingScoreNutriments } from '@/domain/score';
import { useLanguage } from '@/i18n/useLanguage';

import { formatBasis, formatNutrient } from './formatNutrient';

/** States what the score leaves out, beside the score, so that a high one cannot mislead. */
export function ScoreCaveats({ product }: { product: Product }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sugars, addedSugars } = product.nutriments;
  const missingNames = getMissingScoreNutriments(product.nutriments).map((field) =>
    t(`nutrition.nutriment.${field}`).toLowerCase(),
  );

  if (missingNames.length > 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('score.missing', { nutriments: missingNames.join(', ') })}
      </Text>
    );
  }

  return (
    <>
      {addedSugars === null && sugars !== null && (
        <Banner
          tone={sugars > 0 ? 'warning' : 'neutral'}
          icon={CircleHelp}
          title={t('score.unknownAddedSugar')}
          message={t('score.totalSugars', {
            amount: formatNutrient(sugars, 'g', language),
            basis: formatBasis(product),
          })}
        />
      )}
      {product.isPrepared && (
        <Text variant="caption" tone="muted">
          {t('score.prepared')}
        </Text>
      )}
    </>
  );
}
