import nativeNotifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { createPushService } from './pushService';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notifee = jest.mocked(nativeNotifee);
const message = {
  id: '1',
  title: 'Picnic',
  body: '<b>Tea</b> & cake',
  url: 'hereabouts://e/1',
};
const notification = { id: message.id, data: { url: message.url } };
const pressEvent = { type: EventType.PRESS, detail: { notification } };
const launchPress = { notification, pressAction: { id: 'default' } };

function subscribe(pushService = createPushService()) {
  const onPress = jest.fn();
  pushService.subscribeToPresses(onPress);
  return { pushService, onPress };
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])(
  'authorization status %d resolves to %p',
  async (authorizationStatus, expected) => {
    notifee.requestPermission.mockResolvedValue({
      authorizationStatus,
    } as NotificationSettings);
    expect(await createPushService().requestPermission()).toBe(expected);
  },
);

test('the token is the same after a restart', async () => {
  const token = await createPushService().registerToken();
  expect(await createPushService().registerToken()).toBe(token);
});

test.each([
  ['android', '&lt;b>Tea&lt;/b> &amp; cake'],
  ['ios', message.body],
] as const)(
  'markup in a body stays text on %s',
  async (system, expectedBody) => {
    setOperatingSystem(system);
    await createPushService().show(message);
    expect(notifee.displayNotification.mock.lastCall?.[0].body).toBe(
      expectedBody,
    );
  },
);

test('a reminder uses an inexact alarm at its time', async () => {
  await createPushService().schedule(message, new Date(1_900_000_000_000));
  expect(notifee.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: 1_900_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a press reports its URL', async () => {
  const { pushService, onPress } = subscribe();
  await pushService.handleEvent(pressEvent);
  expect(onPress).toHaveBeenCalledWith(message.url);
});

test('a dismissal is not a press', async () => {
  const { pushService, onPress } = subscribe();
  await pushService.handleEvent({ ...pressEvent, type: EventType.DISMISSED });
  expect(onPress).not.toHaveBeenCalled();
});

test('a press before the first subscriber is reported to it', async () => {
  const pushService = createPushService();
  await pushService.handleEvent(pressEvent);
  const { onPress } = subscribe(pushService);
  await waitFor(() => expect(onPress).toHaveBeenCalledWith(message.url));
});

test('a launch press that also arrives as an event is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValue(launchPress);
  const { pushService, onPress } = subscribe();
  await waitFor(() => expect(onPress).toHaveBeenCalled());
  await pushService.handleEvent(pressEvent);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a notification that is shown again can be pressed again', async () => {
  const { pushService, onPress } = subscribe();
  await pushService.handleEvent(pressEvent);
  await pushService.show(message);
  await pushService.handleEvent(pressEvent);
  expect(onPress).toHaveBeenCalledTimes(2);
});
