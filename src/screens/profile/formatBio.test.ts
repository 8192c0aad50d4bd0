import { formatBio } from './formatBio';

test('blank lines are dropped', () => {
  expect(formatBio('Figs\n \n\n\nBenches')).toBe('Figs\nBenches');
});

test('lines past the fifth join it', () => {
  expect(formatBio('1\n2\n3\n4\n5\n6\n7')).toBe('1\n2\n3\n4\n5 6 7');
});
