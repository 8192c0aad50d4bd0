import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import {
  createFakePlatform,
  type FakePlatform,
} from '../dev/fakes/createFakePlatform';
import type { Schemas } from '../src/api/types';
import { DraftUploader } from '../src/drafts/DraftUploader';
import type { RootParamList, RootScreenProps } from '../src/navigation/routes';
import { CreateScreen } from '../src/screens/create/CreateScreen';
import { buildCurrentUser, buildPost } from './builders';
import { DRAFT_OWNER_ID } from './draftBuilders';
import { mockApi } from './mockApi';
import { renderScreen } from './render';

/** Answers the requests of a successful post, and returns the lists that collect them. */
export function mockPublishing() {
  mockApi('get', '/me/privacy-zones', { items: [] });
  mockApi('get', '/places/reverse', { name: 'Cole Valley' });
  const media = { id: 'media-1' } as Schemas['UploadedMedia'];
  return {
    uploadRequests: mockApi('post', '/media', media),
    postRequests: mockApi('post', '/posts', ({ body }) =>
      buildPost({ id: body.id }),
    ),
  };
}

/** Renders a screen beside the session's upload queue, as the owner of the test drafts. */
export function renderWithUploader<Name extends 'Create' | 'Drafts'>(
  Component: ComponentType<RootScreenProps<Name>>,
  options: { name: Name; params?: RootParamList[Name]; platform: FakePlatform },
) {
  return renderScreen(
    props => (
      <>
        <DraftUploader />
        <Component {...props} />
      </>
    ),
    { ...options, currentUser: buildCurrentUser({ id: DRAFT_OWNER_ID }) },
  );
}

export async function renderComposer(
  params?: RootParamList['Create'],
  platform = createFakePlatform(),
) {
  const result = await renderWithUploader(CreateScreen, {
    name: 'Create',
    params,
    platform,
  });
  await screen.findByLabelText('Caption');
  // Lets the zones and the place name arrive.
  await act(async () => {});

  async function press(name: string | RegExp, role = 'button') {
    await result.user.press(await screen.findByRole(role, { name }));
  }

  async function takePhoto() {
    await press('Take a photo');
    await screen.findByLabelText('Your photo');
  }

  return { ...result, press, takePhoto };
}
