import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDuration } from '../../utils/formatTime';
import { SliderArea } from '../common/SliderArea';
import type { Playback } from './usePlayback';

/** A screen reader crosses the recording in this many swipes. */
const STEP_COUNT = 10;

interface SeekAreaProps {
  playback: Pick<Playback, 'positionSec' | 'durationSec' | 'seekTo'>;
  /** Draws the track for a played fraction from 0 to 1. */
  children: (fraction: number) => ReactNode;
}

export function SeekArea({ playback, children }: SeekAreaProps) {
  const { t } = useTranslation();
  const { positionSec, durationSec, seekTo } = playback;
  return (
    <SliderArea
      label={t('posts.player.position')}
      value={positionSec}
      maxValue={durationSec}
      valueText={t('posts.player.positionText', {
        position: formatDuration(positionSec),
        duration: formatDuration(Math.round(durationSec)),
      })}
      step={durationSec / STEP_COUNT}
      onChange={seekTo}
    >
      {children}
    </SliderArea>
  );
}
