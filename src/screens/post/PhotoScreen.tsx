import { useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { usePost } from '../../api/postsApi';
import type { Post } from '../../api/types';
import { QueryState } from '../../components/common/QueryState';
import { RemoteImage } from '../../components/common/RemoteImage';
import { OverlayHeader } from '../../components/layout/OverlayHeader';
import { Screen } from '../../components/layout/Screen';
import { getPostLabel } from '../../components/post/postText';
import type { RootScreenProps } from '../../navigation/routes';
import { ColorSchemeContext } from '../../styles/theme';

const MAX_ZOOM_SCALE = 5;

/** The whole photo, with pinch and double-tap zoom. */
export function PhotoScreen({ route }: RootScreenProps<'Photo'>) {
  const query = usePost(route.params.postId);
  return (
    <ColorSchemeContext value="dark">
      <Screen edges={[]}>
        <QueryState query={query}>
          {post => <ZoomablePhoto post={post} />}
        </QueryState>
        <OverlayHeader variant="translucent" />
      </Screen>
    </ColorSchemeContext>
  );
}

function ZoomablePhoto({ post }: { post: Post }) {
  const aspectRatio = (post.width ?? 1) / (post.height ?? 1);
  const size = fitContainer(aspectRatio, useWindowDimensions());
  return (
    <ResumableZoom maxScale={MAX_ZOOM_SCALE} extendGestures>
      <View collapsable={false}>
        <RemoteImage
          uri={post.mediaUrl}
          thumbhash={post.thumbhash}
          label={getPostLabel(post)}
          style={size}
        />
      </View>
    </ResumableZoom>
  );
}
