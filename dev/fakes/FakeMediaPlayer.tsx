import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MediaPlayerProps } from '../../src/platform/types/media';

/** Exposes the mounted player, which reports nothing until a test calls one of its `props`. */
export class FakePlayer {
  /** Null while no player is mounted. */
  props: MediaPlayerProps | null = null;
  readonly seekPositionsSec: number[] = [];
}

export function createFakeMediaPlayer(player: FakePlayer) {
  return function FakeMediaPlayer(props: MediaPlayerProps) {
    useImperativeHandle(props.ref, () => ({
      seekTo: positionSec => {
        player.seekPositionsSec.push(positionSec);
      },
    }));
    useEffect(() => {
      player.props = props;
      return () => {
        player.props = null;
      };
    }, [props]);

    return <View testID="media-player" style={props.style} />;
  };
}
