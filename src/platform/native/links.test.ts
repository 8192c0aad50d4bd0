import { Linking } from 'react-native';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { links } from './links';

const { addEventListener, openURL } = jest.mocked(Linking);
const destination = { lat: 37.77, lng: -122.45, name: 'Bar & Grill (rear)' };

test.each([
  ['ios', 'maps://?daddr=37.770000,-122.450000'],
  ['android', 'geo:0,0?q=37.770000,-122.450000(Bar%20%26%20Grill%20rear)'],
] as const)('directions on %s open %s', async (system, expectedUrl) => {
  setOperatingSystem(system);
  await links.openDirections(destination);
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('directions open in the browser when no maps app is installed', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await links.openDirections(destination);
  expect(openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=37.770000,-122.450000',
  );
});

test('a link that opens the running app is reported', () => {
  const onUrl = jest.fn();
  links.subscribeToUrls(onUrl);
  addEventListener.mock.lastCall?.[1]({ url: 'hereabouts://p/1' });
  expect(onUrl).toHaveBeenCalledWith('hereabouts://p/1');
});
