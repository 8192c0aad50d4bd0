import { Share } from 'react-native';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { sharing } from './sharing';

const url = 'https://example.com/e/1';

test.each([
  ['ios', { url }],
  ['android', { title: 'Picnic', message: url }],
] as const)(
  '%s shares the link in the field that it reads',
  async (system, expectedContent) => {
    setOperatingSystem(system);
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    await sharing.shareLink({ title: 'Picnic', url });
    expect(share.mock.lastCall?.[0]).toEqual(expectedContent);
  },
);
