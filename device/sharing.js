import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { newTemporaryFile } from './files.js';

/** @type {Sharing} */
export const sharing = {
  // The receiver sees the name on disk, so it gets a copy under the right one.
  shareFile: async ({ uri, name, mimeType }) => {
    const named = newTemporaryFile(name);
    await new File(uri).copy(named);
    await shareAsync(named.uri, { mimeType, dialogTitle: name });
  },

  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
