import './test/resetAppState';

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Text } from 'react-native';

import App from './App';
import { createFakePlatform } from './dev/fakes/createFakePlatform';
import { api } from './src/api/client';
import { useSession } from './src/auth/SessionContext';
import { Button } from './src/components/common/Button';
import { confirmAction } from './src/components/common/confirmAction';
import { showToast } from './src/components/common/toast';
import { areas } from './src/navigation/areas';
import type { RootScreenProps } from './src/navigation/routes';
import { Stack } from './src/navigation/Stack';
import { buildCurrentUser } from './test/builders';
import { FakeRealtimeClient } from './test/FakeRealtimeClient';
import { mockApi, mockApiError } from './test/mockApi';
import { findTab } from './test/tabQueries';

// These tests cover the shell, so each area is reduced to a probe and the socket to a fake.
jest.mock('./src/navigation/areas', () => ({ areas: {} }));
jest.mock('./src/navigation/areas/map', () => ({
  mapArea: { TabScreen: () => mockRenderTab('Map') },
}));
jest.mock('./src/navigation/areas/layers', () => ({
  layersArea: { TabScreen: () => mockRenderTab('Layers') },
}));
jest.mock('./src/navigation/areas/events', () => ({
  eventsArea: { TabScreen: () => mockRenderTab('Events') },
}));
jest.mock('./src/navigation/areas/profile', () => ({
  profileArea: { TabScreen: () => mockRenderTab('Profile') },
}));
jest.mock('./src/realtime/RealtimeClient', () => ({
  createRealtimeConnection: () => mockCreateConnection(),
}));

const mockCreateConnection = () =>
  Object.assign(new FakeRealtimeClient(), { connect() {}, disconnect() {} });
const mockRenderTab = (name: string) => <TabProbe name={name} />;

function TabProbe({ name }: { name: string }) {
  return (
    <Button label={`Sign out from ${name}`} onPress={useSession().signOut} />
  );
}

function BroadcastProbe({ navigation }: RootScreenProps<'LiveBroadcast'>) {
  return <Button label="End" onPress={() => navigation.goBack()} />;
}

function CreateProbe({ navigation }: RootScreenProps<'Create'>) {
  const goLive = () => navigation.replace('LiveBroadcast', { postId: 'own' });
  return (
    <>
      <Text>New post</Text>
      <Button label="Go live" onPress={goLive} />
    </>
  );
}

function PostProbe({ route }: RootScreenProps<'Post'>) {
  if (route.params.postId === 'malformed') {
    throw new Error('Render failure');
  }
  return <Text>Post {route.params.postId}</Text>;
}

areas.probe = {
  screens: (
    <>
      <Stack.Screen name="Post" component={PostProbe} />
      <Stack.Screen name="Create" component={CreateProbe} />
      <Stack.Screen name="LiveBroadcast" component={BroadcastProbe} />
    </>
  ),
};

const user = userEvent.setup();
const findMapTab = () => findTab('Map');
const findSignIn = () =>
  screen.findByRole('button', { name: 'Email me a code' });

function createSignedInPlatform() {
  const platform = createFakePlatform();
  platform.tokenStorage.token = 'stored-token';
  mockApi('get', '/me', buildCurrentUser());
  return platform;
}

async function signUp() {
  const account = buildCurrentUser({ handle: null });
  mockApi('post', '/auth/email-codes');
  mockApi('post', '/auth/sessions', { token: 'new-token', user: account });
  mockApi('get', '/handles/{handle}/availability', { isAvailable: true });
  mockApi('patch', '/me', { ...account, handle: 'ana' });
  await user.paste(
    await screen.findByLabelText('Email address'),
    'ana@example.com',
  );
  await user.press(await findSignIn());
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
  await user.paste(await screen.findByLabelText('Handle'), 'ana');
  await user.press(screen.getByRole('button', { name: 'Continue' }));
}

async function expireSession() {
  mockApiError('get', '/me', 'unauthenticated', 401);
  await act(() => api.get('/me').catch(() => {}));
}

async function waitForStoredCache() {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).toContain('figtree'),
  );
}

describe('onboarding', () => {
  it('leads a new user through the code, handle and location prompt to the map', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'requestable');
    render(<App platform={platform} />);
    await signUp();
    await user.press(
      await screen.findByRole('button', { name: 'Allow location' }),
    );
    expect(await findMapTab()).toBeSelected();
  });

  it('stores the token of a new session', async () => {
    const platform = createFakePlatform();
    render(<App platform={platform} />);
    await signUp();
    await findMapTab();
    expect(platform.tokenStorage.token).toBe('new-token');
  });

  it('does not repeat a location prompt that was declined', async () => {
    const platform = createSignedInPlatform();
    platform.permissions.setStatus('location', 'requestable');
    const { unmount } = render(<App platform={platform} />);
    await user.press(await screen.findByRole('button', { name: 'Not now' }));
    unmount();
    render(<App platform={platform} />);
    expect(await findMapTab()).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('opens with the cached account when the server is unreachable', async () => {
    const platform = createSignedInPlatform();
    const { unmount } = render(<App platform={platform} />);
    await waitForStoredCache();
    unmount();
    mockApiError('get', '/me', 'network');
    render(<App platform={platform} />);
    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('opens with the cached account after an app update', async () => {
    const platform = createSignedInPlatform();
    const { unmount } = render(<App platform={platform} />);
    await waitForStoredCache();
    unmount();
    mockApiError('get', '/me', 'network');
    const deviceInfo = { ...platform.deviceInfo, appVersion: '1.1.0' };
    render(<App platform={{ ...platform, deviceInfo }} />);
    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('offers a retry when the account is neither cached nor reachable', async () => {
    const platform = createSignedInPlatform();
    mockApiError('get', '/me', 'unknown', 404);
    render(<App platform={platform} />);
    const retryButton = await screen.findByRole('button', {
      name: 'Try again',
    });
    mockApi('get', '/me', buildCurrentUser());
    await user.press(retryButton);
    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('returns to Sign-in with a notice when the session has expired', async () => {
    const platform = createSignedInPlatform();
    mockApiError('get', '/me', 'unauthenticated', 401);
    render(<App platform={platform} />);
    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  });

  it('closes an open dialog when the session expires', async () => {
    render(<App platform={createSignedInPlatform()} />);
    await findMapTab();
    act(() => {
      void confirmAction({ title: 'Delete post?', confirmLabel: 'Delete' });
    });
    await screen.findByText('Delete post?');
    await expireSession();
    await waitFor(() => expect(screen.queryByText('Delete post?')).toBeNull());
  });

  it('hides the toast of an expired session', async () => {
    render(<App platform={createSignedInPlatform()} />);
    await findMapTab();
    act(() => showToast('Blocked @ana'));
    await expireSession();
    expect(screen.queryByText('Blocked @ana')).toBeNull();
  });

  it('removes the displayed notifications of an expired session', async () => {
    const platform = createSignedInPlatform();
    const { pushService } = platform;
    render(<App platform={platform} />);
    await findMapTab();
    await pushService.show({ id: '1', title: '@ana', body: 'Hi', url: '' });
    await expireSession();
    expect(pushService.shownMessages).toEqual([]);
  });

  it('revokes the session at sign-out', async () => {
    const requests = mockApi('delete', '/auth/sessions/current');
    render(<App platform={createSignedInPlatform()} />);
    await user.press(
      await screen.findByRole('button', { name: 'Sign out from Map' }),
    );
    await findSignIn();
    expect(requests[0].config.headers.Authorization).toBe(
      'Bearer stored-token',
    );
  });

  it('erases the token and the cache at sign-out, even offline', async () => {
    const platform = createSignedInPlatform();
    mockApiError('delete', '/auth/sessions/current', 'network');
    render(<App platform={platform} />);
    await waitForStoredCache();
    await user.press(
      await screen.findByRole('button', { name: 'Sign out from Map' }),
    );
    await findSignIn();
    expect([
      platform.tokenStorage.token,
      await AsyncStorage.getItem('queryCache'),
    ]).toEqual([null, null]);
  });
});

describe('a crash', () => {
  it('lets the user go back to the screen beneath', async () => {
    const platform = createSignedInPlatform();
    render(<App platform={platform} />);
    await findMapTab();
    act(() => platform.links.emitUrl('hereabouts://p/abc'));
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    act(() => platform.links.emitUrl('hereabouts://p/malformed'));
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    await user.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByText('Post abc')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens the launch link after sign-up', async () => {
    const platform = createFakePlatform();
    platform.links.initialUrl = 'hereabouts://p/abc';
    render(<App platform={platform} />);
    await signUp();
    expect(await screen.findByText('Post abc')).toBeOnTheScreen();
  });

  it('opens the target of a pressed notification', async () => {
    const platform = createSignedInPlatform();
    render(<App platform={platform} />);
    await findMapTab();
    act(() => platform.pushService.pressNotification('hereabouts://p/abc'));
    expect(await screen.findByText('Post abc')).toBeOnTheScreen();
  });
});

describe('a link during a broadcast', () => {
  async function pressNotificationWhileLive() {
    const platform = createSignedInPlatform();
    render(<App platform={platform} />);
    await user.press(await screen.findByRole('button', { name: 'Create' }));
    await user.press(await screen.findByRole('button', { name: 'Go live' }));
    act(() => platform.pushService.pressNotification('hereabouts://p/abc'));
    await screen.findByText(/opens after your stream/);
  }

  it('does not cover the broadcaster', async () => {
    await pressNotificationWhileLive();
    expect(screen.queryByText('Post abc')).toBeNull();
  });

  it('opens when the broadcaster closes', async () => {
    await pressNotificationWhileLive();
    await user.press(screen.getByRole('button', { name: 'End' }));
    expect(await screen.findByText('Post abc')).toBeOnTheScreen();
  });
});

describe('tab bar', () => {
  const hidden = { includeHiddenElements: true };

  it('mounts no tab before its first visit', async () => {
    render(<App platform={createSignedInPlatform()} />);
    await findMapTab();
    expect(screen.queryByText('Sign out from Layers', hidden)).toBeNull();
  });

  it('keeps a visited tab mounted but hidden', async () => {
    render(<App platform={createSignedInPlatform()} />);
    await user.press(await findTab('Layers'));
    expect(screen.getByText('Sign out from Map', hidden)).not.toBeVisible();
  });

  it('opens Create from the centre button', async () => {
    render(<App platform={createSignedInPlatform()} />);
    await user.press(await screen.findByRole('button', { name: 'Create' }));
    expect(await screen.findByText('New post')).toBeOnTheScreen();
  });

  it('links to Settings from Create when location is blocked', async () => {
    const platform = createSignedInPlatform();
    platform.permissions.setStatus('location', 'blocked');
    render(<App platform={platform} />);
    await user.press(
      await screen.findByRole('button', { name: 'Create, needs location' }),
    );
    await user.press(
      await screen.findByRole('button', { name: 'Open Settings' }),
    );
    await waitFor(() => expect(platform.permissions.openSettingsCount).toBe(1));
  });
});
