import { darkColors, lightColors, type ColorName } from './colors';
import { tones } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors = [
  'text',
  'textMuted',
  'actionText',
  'dangerText',
  'eventText',
  'liveText',
  'verifiedText',
  'warningText',
] as const;
const backgrounds = ['background', 'surface', 'elevated'] as const;
const pairs: ColorName[][] = [
  ...textColors.flatMap(text =>
    backgrounds.map(background => [text, background]),
  ),
  ...Object.values(tones)
    .filter(({ fill }) => fill !== 'scrim')
    .map(({ content, fill }) => [content, fill]),
  ['onAction', 'action'],
  ['onFill', 'danger'],
  ['onFill', 'event'],
  ['onFill', 'countBadge'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('gives every text colour of the %s scheme enough contrast', (_, colors) => {
  const failingPairs = pairs.filter(
    ([text, background]) =>
      getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});
