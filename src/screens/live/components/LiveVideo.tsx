import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Stream } from '../../../api/liveApi';
import type { Post } from '../../../api/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { getResizeMode } from '../getResizeMode';
import type { LivePlayback } from '../hooks/useLivePlayback';
import { DimmedPoster } from './DimmedPoster';

interface Size {
  width: number;
  height: number;
}

interface LiveVideoProps {
  stream: Stream;
  post: Post;
  playback: LivePlayback;
}

/** MPEG-TS carries no rotation, so the view turns instead, and still fills its parent. */
function getRotatedStyle(size: Size, rotationDeg: number): ViewStyle {
  const isSideways = rotationDeg % 180 !== 0;
  return {
    width: isSideways ? size.height : size.width,
    height: isSideways ? size.width : size.height,
    transform: [{ rotate: `${rotationDeg}deg` }],
  };
}

export function LiveVideo({ stream, post, playback }: LiveVideoProps) {
  const { MediaPlayer } = usePlatform();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const isRotated = stream.rotationDeg !== 0;
  return (
    <View
      testID="live-video"
      onLayout={event => setSize(event.nativeEvent.layout)}
      style={styles.frame}
    >
      {playback.isPlayerMounted && (
        <MediaPlayer
          {...playback.playerCallbacks}
          uri={stream.playlistUrl}
          format="hls"
          isPaused={false}
          resizeMode={getResizeMode(post)}
          style={
            isRotated
              ? getRotatedStyle(size, stream.rotationDeg)
              : StyleSheet.absoluteFill
          }
        />
      )}
      {!playback.hasPicture && <DimmedPoster post={post} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
