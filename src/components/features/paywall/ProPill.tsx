import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

export function ProPill() {
  const { t } = useTranslation();
  return <Pill tone="brand" label={t('paywall.pill')} />;
}
