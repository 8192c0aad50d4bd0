import { getScreenOptions } from './screenOptions';

test('slides a composer up', () => {
  expect(getScreenOptions('Create', false).animation).toBe('slide_from_bottom');
});

test('opens a composer without a transition under reduced motion', () => {
  expect(getScreenOptions('Create', true).animation).toBe('none');
});
