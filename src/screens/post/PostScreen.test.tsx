import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCurrentUser, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildProfile } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { PostScreen } from './PostScreen';

async function renderPost(fields = {}, { isAuthor = false } = {}) {
  const post = buildPost(fields);
  mockApi('get', '/posts/{id}', post);
  mockApi('get', '/posts/{id}/layers', { items: [] });
  mockApi('get', '/users/{id}', buildProfile(post.author));
  const result = await renderScreen(PostScreen, {
    name: 'Post',
    params: { postId: post.id },
    currentUser: buildCurrentUser(isAuthor ? post.author : {}),
  });
  await findButton('Verified here');
  return { ...result, post };
}

async function chooseMenuAction(user, name) {
  await user.press(await findButton('More options'));
  await user.press(await findButton(name));
}

describe('PostScreen', () => {
  it('shows the caption', async () => {
    await renderPost({ caption: 'First figs are in' });
    expect(screen.getByText('First figs are in')).toBeOnTheScreen();
  });

  it('explains the verified badge with the accuracy of the fix', async () => {
    const { user } = await renderPost({ accuracyM: 8 });
    await user.press(await findButton('Verified here'));
    expect(await screen.findByText(/within 8\sm/)).toBeOnTheScreen();
  });

  it('tells the author that the post is under review', async () => {
    await renderPost({ isUnderReview: true }, { isAuthor: true });
    expect(screen.getByText('Under review')).toBeOnTheScreen();
  });

  it('saves the spot', async () => {
    const requests = mockApi('put', '/posts/{id}/save', undefined);
    const { user } = await renderPost();
    await user.press(await findButton('Save spot'));
    await findButton('Saved');
    expect(requests).toHaveLength(1);
  });

  it('shares a link to the post', async () => {
    const { user, platform, post } = await renderPost();
    await user.press(await findButton('Share'));
    expect(platform.sharing.sharedLinks[0].url).toContain(`/p/${post.id}`);
  });

  it('does not offer to share a private post', async () => {
    await renderPost({ visibility: 'private' }, { isAuthor: true });
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it("does not offer to delete another user's post", async () => {
    const { user } = await renderPost();
    await user.press(await findButton('More options'));
    await findButton('Report post');
    expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
  });

  it('leaves the screen after a confirmed deletion', async () => {
    mockApi('delete', '/posts/{id}', undefined);
    const { user, hasGoneBack } = await renderPost({}, { isAuthor: true });
    await chooseMenuAction(user, 'Delete post');
    await user.press(await findButton('Delete'));
    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });

  it('closes no other screen when a slow deletion ends', async () => {
    let sendResponse;
    mockApi(
      'delete',
      '/posts/{id}',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    const { user, navigationRef } = await renderPost({}, { isAuthor: true });
    await chooseMenuAction(user, 'Delete post');
    await user.press(await findButton('Delete'));
    await waitFor(() => expect(sendResponse).toBeDefined());
    act(() => navigationRef.navigate('LocationPrompt'));

    sendResponse();

    await screen.findByText('Post deleted');
    expect(navigationRef.getCurrentRoute().name).toBe('LocationPrompt');
  });

  it('shows why a deletion failed', async () => {
    mockApiError('delete', '/posts/{id}', 'service_unavailable', 503);
    const { user } = await renderPost({}, { isAuthor: true });
    await chooseMenuAction(user, 'Delete post');
    await user.press(await findButton('Delete'));
    expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  });

  it('says so when the post is not available', async () => {
    mockApiError('get', '/posts/{id}', 'not_found', 404);
    await renderScreen(PostScreen, { name: 'Post', params: { postId: 'id' } });
    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  });
});
