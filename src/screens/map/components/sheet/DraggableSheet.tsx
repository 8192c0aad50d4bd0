import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../../../styles/theme';
import { trackHeight } from '../../trackHeight';
import { ESTIMATED_HEIGHTS, type Detent } from './detents';
import { useSheetDrag } from './useSheetDrag';

/** The distance above the cards detent over which the list replaces the cards. */
const CROSSFADE_DISTANCE = 90;

export interface SheetLayoutProps {
  /** The height at the list detent. */
  maxHeight: number;
  /** Rides on top of the sheet, and fades out as the list opens. */
  accessory: ReactNode;
  /** Receives the height that the sheet has while the map is in use. It must be stable. */
  onRestingHeightChange: (height: number) => void;
}

interface DraggableSheetProps extends SheetLayoutProps {
  detent: Detent;
  onDetentChange: (detent: Detent) => void;
  header: ReactNode;
  cards: ReactNode;
  /** Mounted only while it can be seen. */
  list: ReactNode;
}

export function DraggableSheet({
  maxHeight,
  accessory,
  onRestingHeightChange,
  detent,
  onDetentChange,
  header,
  cards,
  list,
}: DraggableSheetProps) {
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEIGHTS.header);
  const [cardsHeight, setCardsHeight] = useState(ESTIMATED_HEIGHTS.cards);
  const heights = {
    collapsed: headerHeight,
    cards: headerHeight + cardsHeight,
    list: maxHeight,
  };
  const { gesture, visibleHeight, isDragging } = useSheetDrag(
    heights,
    detent,
    onDetentChange,
  );
  const isListOpen = detent === 'list';

  const restingHeight = heights[isListOpen ? 'cards' : detent];
  useEffect(
    () => onRestingHeightChange(restingHeight),
    [onRestingHeightChange, restingHeight],
  );

  const listOpacity = useDerivedValue(() =>
    clamp(
      (visibleHeight.get() - headerHeight - cardsHeight) / CROSSFADE_DISTANCE,
      0,
      1,
    ),
  );
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: maxHeight - visibleHeight.get() }],
  }));
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: listOpacity.get() }));
  const fadeOutStyle = useAnimatedStyle(() => ({
    opacity: 1 - listOpacity.get(),
  }));

  return (
    <Animated.View pointerEvents="box-none" style={[styles.sheet, sheetStyle]}>
      <Animated.View
        aria-hidden={isListOpen}
        pointerEvents={isListOpen ? 'none' : 'box-none'}
        style={fadeOutStyle}
      >
        {accessory}
      </Animated.View>
      <View style={[styles.panel, { height: maxHeight }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View onLayout={trackHeight(setHeaderHeight)}>{header}</View>
            <Animated.View
              aria-hidden={detent !== 'cards'}
              onLayout={trackHeight(setCardsHeight)}
              style={[styles.cards, fadeOutStyle]}
            >
              {cards}
            </Animated.View>
          </View>
        </GestureDetector>
        {(isListOpen || isDragging) && (
          <Animated.View
            style={[styles.list, { top: headerHeight }, fadeInStyle]}
          >
            {list}
          </Animated.View>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
  },
  panel: {
    ...shadow,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  // The header's measured height is rounded, so the collapsed sheet can show this view's top edge.
  cards: { minHeight: ESTIMATED_HEIGHTS.cards, paddingTop: 2 },
  list: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
}));
