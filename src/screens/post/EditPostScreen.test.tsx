import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPost } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { buildPrivacyZone } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { EditPostScreen } from './EditPostScreen';

const post = buildPost({ caption: 'Before', visibility: 'private' });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });
const typeCaption = text =>
  fireEvent.changeText(screen.getByLabelText('Caption'), text);

async function renderEditor(zones = []) {
  mockApi('get', '/posts/{id}', post);
  mockApi('get', '/me/privacy-zones', { items: zones });
  const result = await renderScreen(EditPostScreen, {
    name: 'EditPost',
    params: { postId: post.id },
  });
  await screen.findByLabelText('Caption');
  return result;
}

describe('EditPostScreen', () => {
  it('sends only the field that changed', async () => {
    const requests = mockApi('patch', '/posts/{id}', post);
    const { user, hasGoneBack } = await renderEditor();
    typeCaption('After');
    await user.press(getSaveButton());
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests[0].body).toEqual({ caption: 'After' });
  });

  it('closes only itself when a slow save ends beneath another screen', async () => {
    let sendResponse;
    mockApi(
      'patch',
      '/posts/{id}',
      () => new Promise(resolve => (sendResponse = resolve)),
    );
    const { user, navigationRef } = await renderEditor();
    typeCaption('After');
    await user.press(getSaveButton());
    await waitFor(() => expect(sendResponse).toBeDefined());
    act(() => navigationRef.navigate('LocationPrompt'));

    await act(async () => sendResponse(post));

    await waitFor(() =>
      expect(navigationRef.getState().routes.map(({ name }) => name)).toEqual([
        'LocationPrompt',
        'LocationPrompt',
      ]),
    );
  });

  it('sends nothing when nothing changed', async () => {
    const requests = mockApi('patch', '/posts/{id}', post);
    const { user, hasGoneBack } = await renderEditor();
    await user.press(getSaveButton());
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests).toEqual([]);
  });

  it.each([
    [500, false],
    [501, true],
  ])('with %d emoji, has Save disabled: %s', async (count, isDisabled) => {
    await renderEditor();
    typeCaption('👨‍👩‍👧‍👦'.repeat(count));
    expect(
      screen.getByRole('button', { name: 'Save', disabled: isDisabled }),
    ).toBeOnTheScreen();
  });

  it('keeps the text when saving fails', async () => {
    mockApiError('patch', '/posts/{id}', 'service_unavailable', 503);
    const { user } = await renderEditor();
    typeCaption('After');
    await user.press(getSaveButton());
    await screen.findByText(/briefly unavailable/);
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('After');
  });

  it('warns before widening a post inside a privacy zone', async () => {
    const { lat, lng } = post;
    const { user } = await renderEditor([
      buildPrivacyZone({ name: 'Home', lat, lng }),
    ]);
    await user.press(screen.getByRole('radio', { name: /^Public/ }));
    expect(await screen.findByText(/Home/)).toBeOnTheScreen();
  });
});
