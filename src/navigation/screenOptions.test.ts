import { getScreenOptions } from './screenOptions';

it('slides a composer up', () => {
  expect(getScreenOptions('Create', false).animation).toBe('slide_from_bottom');
});

it('opens a composer without a transition under reduced motion', () => {
  expect(getScreenOptions('Create', true).animation).toBe('none');
});
