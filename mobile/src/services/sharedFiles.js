// Every file that goes to the share sheet is in one directory, so that signing out can delete them all.

import { Directory, File, Paths } from 'expo-file-system';

export function getSharingDirectory() {
  return new Directory(Paths.cache, 'shared');
}

/** Returns the File to write. The recipient sees its `fileName`. */
export function prepareSharedFile(fileName) {
  const directory = getSharingDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}
