import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ALLERGEN_ICONS } from '@/components/features/product/allergenAppearance';
import { FieldError } from '@/components/ui/fields/FieldError';
import { Footnote } from '@/components/ui/Footnote';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { SwitchRow } from '@/components/ui/rows/SwitchRow';
import {
  useAvoidances,
  useHasPreferenceSaveFailed,
  usePreferenceActions,
} from '@/hooks/usePreferences';

export function AvoidanceToggles() {
  const { t } = useTranslation();
  const { avoidGluten, avoidLactose } = useAvoidances();
  const { setAvoidances } = usePreferenceActions();
  const hasSaveFailed = useHasPreferenceSaveFailed();
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={ALLERGEN_ICONS.gluten}
          iconTone="warning"
          title={t('allergens.name.gluten')}
          checked={avoidGluten}
          onChange={(checked) => setAvoidances({ avoidGluten: checked })}
        />
        <SwitchRow
          icon={ALLERGEN_ICONS.lactose}
          iconTone="accent"
          title={t('allergens.name.lactose')}
          checked={avoidLactose}
          onChange={(checked) => setAvoidances({ avoidLactose: checked })}
        />
      </RowGroup>
      {hasSaveFailed && <FieldError message={t('errors.storage_failed')} />}
      <Footnote icon={Lock} text={t('account.deviceOnly')} />
    </>
  );
}
