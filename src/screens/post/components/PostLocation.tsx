import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Post } from '../../../api/types';
import { MiniMap } from '../../../components/map/MiniMap';
import { PostMarker } from '../../../components/map/PostMarker';
import { getPostTitle } from '../../../components/post/postText';
import { useDistanceText } from '../../../location/position';
import { useShowOnMap } from '../../../navigation/useShowOnMap';
import { joinMetadata } from '../../../utils/text';

export function PostLocation({ post }: { post: Post }) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const distance = useDistanceText(post);
  const distanceText = distance && t('common.location.away', { distance });
  const { id, lat, lng } = post;

  return (
    <MiniMap
      center={post}
      label={joinMetadata(t('posts.showOnMap'), post.placeName, distanceText)}
      title={post.placeName}
      detail={distanceText}
      onPress={() => showOnMap({ type: 'post', postId: id, lat, lng })}
      style={styles.map}
    >
      <PostMarker
        id={id}
        lat={lat}
        lng={lng}
        label={getPostTitle(post)}
        kind={post.kind}
        thumbUrl={post.thumbUrl}
        isLive={post.isLive}
      />
    </MiniMap>
  );
}

const styles = StyleSheet.create({
  // Takes the room that a short caption leaves.
  map: { flexGrow: 1 },
});
