import { useEffect, useRef, useState } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

/** Leaves the location status in view above the caption. */
const TOP_MARGIN = 56;

/** Scrolls the caption above the keyboard. iOS shrinks the form and leaves the field hidden below the media. */
export function useCaptionScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const captionY = useRef(0);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollTo({ y: captionY.current - TOP_MARGIN }),
    );
    return () => subscription.remove();
  }, [isFocused]);

  function onCaptionLayout({ nativeEvent }: LayoutChangeEvent) {
    captionY.current = nativeEvent.layout.y;
  }

  return { scrollRef, onCaptionLayout, setIsCaptionFocused: setIsFocused };
}
