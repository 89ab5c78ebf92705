import Share from 'react-native-share';

import type { ShareSheet } from '../files';
import { stageOutgoingFile } from './stageOutgoingFile';

export const nativeShareSheet: ShareSheet = {
  async shareFile(file) {
    const url = await stageOutgoingFile(file);
    await Share.open({ url, type: file.mimeType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
