import { Scrim } from '../../../components/media/Scrim';

const STOPS = [
  [0, 0.7],
  [0.16, 0.5],
  [0.32, 0],
  [0.42, 0],
  [0.62, 0.58],
  [1, 0.85],
] as const;

/** Darkens the top and bottom of a video. */
export function EdgeScrim() {
  return <Scrim stops={STOPS} />;
}
