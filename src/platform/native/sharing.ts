import { Platform, Share } from 'react-native';

import type { Sharing } from '../types/system';

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    // Android ignores `url`; iOS builds its link preview from it.
    const content = Platform.OS === 'ios' ? { url } : { title, message: url };
    await Share.share(content, { subject: title, dialogTitle: title });
  },
};
