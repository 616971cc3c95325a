import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/feedback/Toast';
import { Section } from '@/components/ui/layout/Section';
import { Row } from '@/components/ui/rows/Row';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useExportData } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { TaskRow } from './TaskRow';

export function DataSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { exportData, isExporting } = useExportData();

  async function startExport() {
    const result = await exportData();
    if (!result.ok) showToast({ message: getErrorMessage(result.code), tone: 'error' });
  }

  return (
    <Section title={t('account.data')}>
      <RowGroup>
        <Row
          chevron
          icon={Store}
          title={t('stores.title')}
          subtitle={t('stores.rowSubtitle')}
          onPress={() => router.navigate('/stores')}
        />
        <TaskRow
          icon={Download}
          iconTone="accent"
          title={t('account.export')}
          subtitle={t('account.exportMessage')}
          isBusy={isExporting}
          onPress={startExport}
        />
      </RowGroup>
    </Section>
  );
}
