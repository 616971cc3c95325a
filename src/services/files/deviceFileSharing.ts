import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './types';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/**
 * A file outlives its share sheet, because an Android app may read it after the sheet has closed.
 * The runtime removes it at the next start or sign-out.
 */
export const deviceFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
