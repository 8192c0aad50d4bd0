import type { ColorName } from './colors';

/** The fill and content colours of badges, banners and icon tiles. */
export const tones = {
  neutral: { fill: 'surface', content: 'text' },
  action: { fill: 'actionSurface', content: 'actionText' },
  verified: { fill: 'verifiedSurface', content: 'verifiedText' },
  warning: { fill: 'warningSurface', content: 'warningText' },
  danger: { fill: 'dangerSurface', content: 'dangerText' },
  event: { fill: 'eventSurface', content: 'eventText' },
  live: { fill: 'live', content: 'onFill' },
  pick: { fill: 'pick', content: 'onPick' },
  inverse: { fill: 'inverse', content: 'onInverse' },
  translucent: { fill: 'scrim', content: 'onFill' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
