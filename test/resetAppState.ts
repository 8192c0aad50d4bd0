import {
  focusManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { useConfirmationStore } from '../src/components/common/confirmAction';
import { useModalStack } from '../src/components/common/modalStack';
import { useToastStore } from '../src/components/common/toast';
import { useLocationStore } from '../src/location/locationStore';
import { usePendingLinkStore } from '../src/navigation/pendingLink';

// Generous, so that a busy machine cannot fail a correct test.
configure({ asyncUtilTimeout: 15_000 });

/** Ends an animation at once, so that no frame of a sheet or dialog renders after its test. */
const finishAnimation: typeof Animated.timing = (value, { toValue }) => ({
  start: onEnd => {
    (value as Animated.Value).setValue(toValue as number);
    onEnd?.({ finished: true });
  },
  stop: () => {},
  reset: () => {},
});

// A query's garbage-collection timer outlives its test, and would keep Jest from exiting.
const queryTimers = new Set<ReturnType<typeof setTimeout>>();
timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
  setTimeout: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    queryTimers.add(timer);
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

afterAll(() => queryTimers.forEach(timer => clearTimeout(timer)));

beforeEach(() => {
  jest.spyOn(Animated, 'timing').mockImplementation(finishAnimation);
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  useLocationStore.setState(useLocationStore.getInitialState());
  useModalStack.setState(useModalStack.getInitialState());
  usePendingLinkStore.setState(usePendingLinkStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
