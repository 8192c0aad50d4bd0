import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import { Skeleton } from './Skeleton';

jest.mock('react-native-reanimated', () => ({
  useReducedMotion: () => true,
  setUpTests: jest.fn(),
}));

test('the shimmer is off under reduced motion', () => {
  render(
    <Skeleton baseColor="#F1ECE4" highlightColor="#FAF8F4">
      <View />
    </Skeleton>,
  );
  expect(screen.UNSAFE_getByType(SkeletonPlaceholder).props.speed).toBe(0);
});
