import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useLocationPermission } from '../../../location/useLocationPermission';
import { logError } from '../../../utils/logError';

const STORAGE_KEY = 'locationPromptDismissed';

/** The prompt is due at the start of a session, until this device has answered it. */
export function useLocationPrompt() {
  const { status } = useLocationPermission();
  const [promptState, setPromptState] = useState<'unknown' | 'due' | 'done'>(
    'unknown',
  );

  // Decided once, so that a permission revoked later never replaces the screen that the user is on.
  useEffect(() => {
    if (status !== null && promptState === 'unknown') {
      void AsyncStorage.getItem(STORAGE_KEY)
        .catch(logError)
        .then(isDismissed =>
          setPromptState(
            status === 'requestable' && !isDismissed ? 'due' : 'done',
          ),
        );
    }
  }, [promptState, status]);

  function dismissPrompt() {
    setPromptState('done');
    AsyncStorage.setItem(STORAGE_KEY, 'true').catch(logError);
  }

  return { promptState, dismissPrompt };
}
