import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { useSessionStore } from '@/store/session';

import { type SaveFile } from '../files';

export function deviceSaveFile(): SaveFile {
  const folder = new Directory(Paths.cache, 'shared');
  // Another app may read a file after the share sheet has closed, so it stays until sign-out.
  useSessionStore.subscribe(({ session }) => {
    if (!session && folder.exists) folder.delete();
  });
  return async ({ name, type, text }) => {
    const file = new File(folder, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: type });
  };
}
