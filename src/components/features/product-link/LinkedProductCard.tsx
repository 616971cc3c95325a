import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/Button';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useIsStacked } from '@/hooks/useIsCompact';

type LinkedProductCardProps = { name: string; description: string; onChange: () => void };

export function LinkedProductCard({ name, description, onChange }: LinkedProductCardProps) {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const changeButton = (
    <Button variant="tonal" size="small" label={t('productLink.change')} onPress={onChange} />
  );

  return (
    <RowGroup>
      <Row
        icon={Link}
        iconTone="good"
        title={name}
        subtitle={t('productLink.printedAs', { description })}
        badges={isStacked && changeButton}
        trailing={!isStacked && changeButton}
      />
    </RowGroup>
  );
}
