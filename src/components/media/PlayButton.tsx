import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import type { Playback } from './usePlayback';

interface PlayButtonProps {
  playback: Pick<Playback, 'isPlaying' | 'togglePlaying'>;
  variant: 'plain' | 'filled';
  size?: number;
}

export function PlayButton({ playback, ...buttonProps }: PlayButtonProps) {
  const { t } = useTranslation();
  const action = playback.isPlaying ? 'pause' : 'play';
  return (
    <IconButton
      icon={action}
      label={t(`posts.player.${action}`)}
      onPress={playback.togglePlaying}
      {...buttonProps}
    />
  );
}
