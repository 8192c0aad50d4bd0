import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';

import { spacing } from '../../styles/tokens';

const FIELD_MARGIN = spacing.md;

/** Scrolls a field into view. Its identity changes with the height of the scroll view. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(
  null,
);

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  'bounces' | 'alwaysBounceVertical' | 'contentContainerStyle' | 'onScroll'
> {
  children: ReactNode;
}

/**
 * Keeps the focused `FieldFrame` in view when the keyboard shrinks the form, which iOS does not do.
 * Render it inside a view that avoids the keyboard.
 */
export function FormScrollView({
  contentContainerStyle,
  onScroll,
  children,
  ...scrollProps
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  const revealField = useCallback(
    (field: View) => {
      if (!contentRef.current || viewportHeight === 0) {
        return;
      }
      field.measureLayout(contentRef.current, (_x, top, _width, height) => {
        const maxOffset = Math.max(0, top - FIELD_MARGIN);
        const minOffset = top + height + FIELD_MARGIN - viewportHeight;
        // A field taller than the viewport shows its end, where the caret and the error are.
        const y = Math.max(minOffset, Math.min(maxOffset, offsetRef.current));
        if (y !== offsetRef.current) {
          scrollRef.current?.scrollTo({ y });
        }
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height)
      }
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
