import {
  focusManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { useConfirmationStore } from '../src/components/common/confirmAction';
import { useModalStack } from '../src/components/common/modalStack';
import { useToastStore } from '../src/components/common/toast';
import { useLocationStore } from '../src/location/locationStore';
import { usePendingLinkStore } from '../src/navigation/pendingLink';

// Sheets and dialogs animate in real time, which a busy machine stretches.
configure({ asyncUtilTimeout: 15_000 });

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
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
  useLocationStore.setState(useLocationStore.getInitialState());
  useModalStack.setState(useModalStack.getInitialState());
  usePendingLinkStore.setState(usePendingLinkStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});
