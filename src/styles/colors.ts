export const lightColors = {
  background: '#FFFFFF',
  surface: '#F7F4EF',
  /** Sheets and dialogs, which must stand out from the dimmed screen. */
  elevated: '#FFFFFF',
  border: '#ECE6DD',
  borderStrong: '#D9CFC1',
  text: '#1B1712',
  textMuted: '#6D6153',
  inverse: '#1B1712',
  onInverse: '#FFFFFF',

  action: '#CF4520',
  onAction: '#FFFFFF',
  actionText: '#B23A17',
  actionSurface: '#FFF0E8',
  /** Selection rings and focus. Never behind text. */
  accent: '#FF7F50',

  verifiedText: '#166534',
  verifiedSurface: '#E8F5EC',
  warningText: '#7A4B00',
  warningSurface: '#FFF4D6',
  danger: '#C43737',
  dangerText: '#B42F2F',
  dangerSurface: '#FCECEC',
  event: '#4F46E5',
  eventText: '#4338CA',
  eventSurface: '#EEEDFD',
  eventArea: 'rgba(79, 70, 229, 0.12)',
  live: '#E11D48',
  liveText: '#BE123C',
  pick: '#FFC53D',
  onPick: '#1B1712',
  countBadge: '#1F2A44',
  /** Text and icons on `danger`, `event`, `live`, `countBadge`, `scrim` and media. */
  onFill: '#FFFFFF',
  onFillMuted: 'rgba(255, 255, 255, 0.72)',

  /** Behind controls and text that sit on a photo or video. */
  scrim: 'rgba(14, 15, 17, 0.62)',
  backdrop: '#000000',
  mediaBackground: '#000000',
  skeleton: '#F1ECE4',
  skeletonHighlight: '#FAF8F4',

  pinRim: '#FFFFFF',
  userDot: '#2F7BF5',
  userHalo: 'rgba(47, 123, 245, 0.2)',
  boundaryArea: 'rgba(255, 127, 80, 0.16)',
  mapLand: '#F3F0EA',
  mapBuilding: '#E9E4DB',
  mapRoad: '#FFFFFF',
  mapPark: '#D3E8C8',
  mapWater: '#C5DFF0',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0E0F11',
  surface: '#1D2026',
  elevated: '#131519',
  border: '#2A2E35',
  borderStrong: '#454B56',
  text: '#F4F5F7',
  textMuted: '#B3B9C4',
  inverse: '#F4F5F7',
  onInverse: '#0E0F11',

  action: '#FF8B5E',
  onAction: '#0E0F11',
  actionText: '#FF8B5E',
  actionSurface: '#35201A',
  accent: '#FF8B5E',

  verifiedText: '#7EE2A8',
  verifiedSurface: '#12301F',
  warningText: '#FFD479',
  warningSurface: '#33280F',
  dangerText: '#FF9494',
  dangerSurface: '#381A1C',
  eventText: '#B4B0FF',
  eventSurface: '#221F4A',
  eventArea: 'rgba(129, 122, 255, 0.2)',
  liveText: '#FF8FA5',

  skeleton: '#1D2026',
  skeletonHighlight: '#2A2E35',

  mapLand: '#1B1E25',
  mapBuilding: '#232730',
  mapRoad: '#333945',
  mapPark: '#1B3123',
  mapWater: '#14253A',
};
