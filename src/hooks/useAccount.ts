import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/runtime/RuntimeProvider';
import type { ActionResult } from '@/services/errors';

export function useExportData(): { exportData(): Promise<ActionResult>; isExporting: boolean } {
  const { mutateAsync, isPending } = useMutation({ mutationFn: useRuntime().exportData });
  return { exportData: () => mutateAsync(), isExporting: isPending };
}

export function useDeleteAccount(): {
  deleteAccount(): Promise<ActionResult>;
  isDeleting: boolean;
} {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: useRuntime().session.deleteAccount,
  });
  return { deleteAccount: () => mutateAsync(), isDeleting: isPending };
}
