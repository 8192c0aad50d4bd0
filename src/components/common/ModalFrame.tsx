import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/theme';
import { durationsMs, spacing } from '../../styles/tokens';
import { useModalSlot } from './modalStack';
import { ToastView } from './ToastView';
import { useModalDismissal } from './useModalDismissal';

const animations = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

/** react-native-animatable replaces a duration of 0 with one second. */
const INSTANT_DURATION_MS = 1;

interface ModalFrameProps {
  isVisible: boolean;
  position: keyof typeof animations;
  /** Called for a press on the backdrop and for Android's back button. */
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The backdrop, motion and keyboard handling beneath `Sheet` and the confirmation dialog. */
export function ModalFrame({
  isVisible,
  position,
  onClose,
  onHidden,
  children,
}: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On Android the window's height can exclude the system bars, which the modal covers.
  const deviceHeight = Math.max(
    useSafeAreaFrame().height,
    useWindowDimensions().height,
  );
  const durationMs = useReducedMotion()
    ? INSTANT_DURATION_MS
    : durationsMs.medium;
  const { isGranted, occupySlot, releaseSlot } = useModalSlot(isVisible);
  const dismissalProps = useModalDismissal(() => {
    // The modal can be requested again before iOS reports its dismissal.
    if (!isGranted) {
      releaseSlot();
    }
    if (!isVisible) {
      onHidden?.();
    }
  });

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      {...animations[position]}
      {...dismissalProps}
      isVisible={isGranted}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      // The default backdrop is a screen-reader stop without a name.
      customBackdrop={
        <Pressable
          testID="backdrop"
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
      }
      backdropOpacity={0.5}
      deviceHeight={deviceHeight}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      onModalWillShow={occupySlot}
      style={styles.modal}
    >
      {/* A modal is a separate native window on Android, so it needs its own gesture root. */}
      <GestureHandlerRootView style={styles.layer}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={[
            styles.layer,
            styles[position],
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          {children}
        </KeyboardAvoidingView>
        {isGranted && <ToastView />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
}));
