import { useNavigation } from '@react-navigation/native';

import type { Post } from '../../api/types';

/** Returns a function that opens a post, or the viewer of a stream that is still live. */
export function useOpenPost(): (post: Pick<Post, 'id' | 'isLive'>) => void {
  const navigation = useNavigation();
  return ({ id, isLive }) =>
    navigation.navigate(isLive ? 'LiveViewer' : 'Post', { postId: id });
}
