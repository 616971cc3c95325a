import type { FileSharing } from '@/services/files/types';

let fileUrl: string | null = null;

/** A browser has no share sheet for local files, so it downloads them. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    await browserFileSharing.removeSharedFiles();
    fileUrl = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: fileUrl, download: fileName }).click();
  },
  async removeSharedFiles() {
    if (fileUrl !== null) URL.revokeObjectURL(fileUrl);
    fileUrl = null;
  },
};
