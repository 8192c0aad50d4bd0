import { View } from 'react-native';

import type {
  DateTimePickerProps,
  SkeletonProps,
} from '../../src/platform/types/system';

export function FakeSkeleton({ children }: SkeletonProps) {
  return <View testID="skeleton">{children}</View>;
}

/** Pick a value with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
export function FakeDateTimePicker({ label, value }: DateTimePickerProps) {
  return (
    <View accessible aria-label={label} aria-valuetext={value.toISOString()} />
  );
}
