import type { LayoutChangeEvent } from 'react-native';

/** An `onLayout` handler that ignores the zero height of a screen beneath another one. */
export function trackHeight(onHeight: (height: number) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.height > 0) {
      onHeight(Math.round(layout.height));
    }
  };
}
