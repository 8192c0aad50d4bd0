import { dehydrate } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { answerDialog } from '../../test/answerDialog';
import { buildPage, buildPost, buildUserSummary } from '../../test/builders';
import { buildPostPin } from '../../test/mapBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../test/mockApi';
import { buildPrivacyZone } from '../../test/peopleBuilders';
import { renderComponent } from '../../test/render';
import { Button } from '../components/common/Button';
import { useBlockActions } from '../components/people/useBlockActions';
import { mapKeys } from './mapApi';
import { postKeys, useSavedPosts } from './postsApi';
import { privacyZoneKeys } from './privacyZonesApi';

const author = buildUserSummary({ handle: 'ana' });
const post = buildPost({ author });

function BlockButton() {
  const { label, onPress } = useBlockActions().buildBlockAction(author);
  return <Button label={label} onPress={onPress} />;
}

function SavedCaptions() {
  return useSavedPosts().data?.map(({ id, caption }) => (
    <Text key={id}>{caption}</Text>
  ));
}

async function renderBlockButton(children?: ReactNode) {
  const requests = mockApi('put', '/users/{id}/block');
  const { user, queryClient } = await renderComponent(
    <>
      <BlockButton />
      {children}
    </>,
  );
  async function blockAuthor(answer = 'Block') {
    await user.press(screen.getByRole('button', { name: 'Block @ana' }));
    await answerDialog('Block @ana?', answer);
  }
  return { requests, queryClient, blockAuthor };
}

const findResult = () => screen.findByText('You blocked @ana');

test('a block erases every cached copy of the user’s posts', async () => {
  const { queryClient, blockAuthor } = await renderBlockButton();
  queryClient.setQueryData(postKeys.detail(post.id), post);
  queryClient.setQueryData(postKeys.saved, { pages: [buildPage([post])] });

  await blockAuthor();
  await findResult();

  expect(JSON.stringify(dehydrate(queryClient))).not.toContain(post.id);
});

test('a block erases the offline pins, which name no author', async () => {
  const { queryClient, blockAuthor } = await renderBlockButton();
  queryClient.setQueryData(mapKeys.offlineCache, { pins: [buildPostPin()] });

  await blockAuthor();
  await findResult();

  expect(queryClient.getQueryData(mapKeys.offlineCache)).toBeUndefined();
});

test('a list on screen drops the user’s posts before it has reloaded', async () => {
  mockApi('get', '/me/saved-spots', buildPage([post]));
  const { blockAuthor } = await renderBlockButton(<SavedCaptions />);
  await screen.findByText(post.caption);
  mockPendingApi('get', '/me/saved-spots');

  await blockAuthor();
  await findResult();

  expect(screen.queryByText(post.caption)).not.toBeOnTheScreen();
});

test('a list of people loses only the blocked user', async () => {
  const { queryClient, blockAuthor } = await renderBlockButton();
  const friend = buildUserSummary();
  queryClient.setQueryData(['recentSearches'], [author, friend]);

  await blockAuthor();
  await findResult();

  expect(queryClient.getQueryData(['recentSearches'])).toEqual([friend]);
});

test('a block keeps the privacy zones', async () => {
  const { queryClient, blockAuthor } = await renderBlockButton();
  const zones = [buildPrivacyZone()];
  queryClient.setQueryData(privacyZoneKeys.list, zones);

  await blockAuthor();
  await findResult();

  expect(queryClient.getQueryData(privacyZoneKeys.list)).toEqual(zones);
});

test('cancelling the dialog blocks nobody', async () => {
  const { requests, blockAuthor } = await renderBlockButton();

  await blockAuthor('Cancel');

  expect(requests).toHaveLength(0);
});

test('a failed block says so', async () => {
  const { blockAuthor } = await renderBlockButton();
  mockApiError('put', '/users/{id}/block', 'network');

  await blockAuthor();

  expect(await screen.findByText(/can’t reach Hereabouts/)).toBeOnTheScreen();
});
