import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const moderationArea: Area = {
  screens: (
    <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
  ),
};
