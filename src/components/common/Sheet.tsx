import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';

const DISMISS_DISTANCE = 80;

export interface SheetControlProps {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  /** Called once the sheet has left the screen. Open the camera or the share sheet from here. */
  onHidden?: () => void;
  /** Stays above the keyboard, beneath the scrolling content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view or margin, for a `PagedList`. */
  hasList?: boolean;
  /** Unmounted while a dialog covers the sheet: keep form state in the component that renders `Sheet`. */
  children: ReactNode;
}

export function Sheet({ isVisible, onHidden, ...panelProps }: SheetProps) {
  return (
    <ModalFrame
      position="bottom"
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onHidden={onHidden}
    >
      <SheetPanel isVisible={isVisible} {...panelProps} />
    </ModalFrame>
  );
}

function SheetPanel({
  isVisible,
  title,
  onClose,
  footer,
  hasList = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  // Cancels the return to rest, so that a dragged sheet leaves from where it was released.
  useEffect(() => {
    dragOffset.set(isVisible ? 0 : dragOffset.get());
  }, [dragOffset, isVisible]);

  return (
    <Animated.View
      style={[
        styles.panel,
        hasList && styles.tallPanel,
        { paddingBottom },
        dragStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.grabber} />
          <View style={styles.header}>
            <AppText
              role="heading"
              variant="subtitle"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {hasList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </FormScrollView>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.elevated,
  },
  tallPanel: { height: 600 },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.screen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
}));
