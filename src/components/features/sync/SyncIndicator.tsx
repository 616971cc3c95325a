import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SyncSheet } from './SyncSheet';
import { type SyncProblem, useSyncProblem } from './useSyncProblem';

/** A pill for a tab's header. While synchronization works it shows nothing and ignores edits. */
export function SyncIndicator() {
  const problem = useSyncProblem();
  return problem && <SyncProblemPill problem={problem} />;
}

function SyncProblemPill({ problem }: { problem: SyncProblem }) {
  const { t } = useTranslation();
  const { pendingCount } = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`sync.${problem}`);
  const label =
    pendingCount > 0 && problem !== 'unsaved'
      ? t('sync.pendingLabel', { count: pendingCount })
      : title;

  return (
    <>
      <Pill
        icon={problem === 'offline' ? CloudOff : CloudAlert}
        tone={problem === 'unsaved' ? 'error' : 'warning'}
        label={label}
        accessibilityLabel={`${title}. ${t('sync.pending', { count: pendingCount })}`}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <SyncSheet problem={problem} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
