import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

import { observeDeviceState, useDeviceStore } from './deviceStore';

/** In react-native-web, `Text` and `TextInput` are `forwardRef` objects. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Chromium's equivalent of `adjustsFontSizeToFit`. An ellipsis would truncate before it shrinks. */
const SHRINK_TO_FIT_STYLE = { textFit: 'shrink', textOverflow: 'clip' };

function getFontSizeMultiplier(
  { allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
  textScale: number,
): number {
  // A `maxFontSizeMultiplier` of 0 means no maximum.
  return allowFontScaling
    ? Math.min(textScale, maxFontSizeMultiplier || Infinity)
    : 1;
}

function scaleFont(component: unknown): void {
  const forwardRefComponent = component as ForwardRefComponent;
  const { render } = forwardRefComponent;
  forwardRefComponent.render = function ScaledFont(props, ref) {
    const multiplier = useDeviceStore(({ textScale }) =>
      getFontSizeMultiplier(props, textScale),
    );
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
    const scaledStyle = {
      ...(fontSize && { fontSize: fontSize * multiplier }),
      ...(lineHeight && { lineHeight: lineHeight * multiplier }),
      ...(props.adjustsFontSizeToFit && SHRINK_TO_FIT_STYLE),
    };
    return render({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

/**
 * Applies the device's `textScale` as a phone applies its font size setting, which react-native-web
 * ignores: to the font size and line height of `Text` and `TextInput`, and to `fontScale`.
 */
export function simulateTextScale(): void {
  scaleFont(Text);
  scaleFont(TextInput);

  // Each resize creates dimensions with a `fontScale` of 1. This listener precedes the app's.
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = useDeviceStore.getState().textScale;
  });
  observeDeviceState(({ textScale }) => {
    if (textScale !== Dimensions.get('window').fontScale) {
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  });
}
