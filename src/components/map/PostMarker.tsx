import { memo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { PostKind } from '../../api/types';
import { Icon } from '../common/Icon';
import { postKindIcons } from '../post/postKindIcons';
import { pinSizes, type PinProps } from './Pin';
import { PinMarker, type MarkerProps } from './PinMarker';

interface PostMarkerProps
  extends MarkerProps, Pick<PinProps, 'count' | 'isPick' | 'isLive'> {
  kind: PostKind;
  thumbUrl: string | null;
}

/** A post, a cluster fronted by a post, or a live stream. */
export const PostMarker = memo(function PostMarkerContent({
  kind,
  thumbUrl,
  ...markerProps
}: PostMarkerProps) {
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const isVoice = kind === 'voice';
  const restingSize = isVoice ? pinSizes.disc : pinSizes.thumbnail;

  return (
    <PinMarker
      {...markerProps}
      size={markerProps.isSelected ? pinSizes.selected : restingSize}
      discColor={isVoice ? 'countBadge' : undefined}
      contentKey={`${kind} ${loadedUrl}`}
    >
      <Icon
        name={postKindIcons[kind]}
        size={18}
        color={isVoice ? 'onFill' : 'textMuted'}
      />
      {!isVoice && thumbUrl !== null && (
        <Image
          source={{ uri: thumbUrl }}
          fadeDuration={0}
          onLoad={() => setLoadedUrl(thumbUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PinMarker>
  );
});
