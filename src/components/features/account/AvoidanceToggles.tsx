import Lock from 'lucide-react-native/icons/lock';
import Milk from 'lucide-react-native/icons/milk';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';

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
          icon={Wheat}
          iconTone="warning"
          title={t('account.gluten')}
          checked={avoidGluten}
          onChange={(checked) => setAvoidances({ avoidGluten: checked })}
        />
        <SwitchRow
          icon={Milk}
          iconTone="accent"
          title={t('account.lactose')}
          checked={avoidLactose}
          onChange={(checked) => setAvoidances({ avoidLactose: checked })}
        />
      </RowGroup>
      {hasSaveFailed && <FieldError message={t('errors.storage_failed')} />}
      <Footnote icon={Lock} text={t('account.deviceOnly')} />
    </>
  );
}
