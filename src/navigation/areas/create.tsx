import { DraftUploader } from '../../drafts/DraftUploader';
import { CreateScreen } from '../../screens/create/CreateScreen';
import { DraftsScreen } from '../../screens/drafts/DraftsScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const createArea: Area = {
  screens: (
    <>
      <Stack.Screen name="Create" component={CreateScreen} />
      <Stack.Screen name="Drafts" component={DraftsScreen} />
    </>
  ),
  services: <DraftUploader />,
};
