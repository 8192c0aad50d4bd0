import { EditPostScreen } from '../../screens/post/EditPostScreen';
import { PhotoScreen } from '../../screens/post/PhotoScreen';
import { PostScreen } from '../../screens/post/PostScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const postsArea: Area = {
  screens: (
    <>
      <Stack.Screen name="Post" component={PostScreen} />
      <Stack.Screen name="EditPost" component={EditPostScreen} />
      <Stack.Screen name="Photo" component={PhotoScreen} />
    </>
  ),
};
