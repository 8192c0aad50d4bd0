import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useHandleAvailability } from '../api/meApi';
import { Icon } from '../components/common/Icon';
import { Spinner } from '../components/common/Spinner';
import { TextField } from '../components/common/TextField';
import { LIMITS } from '../config/limits';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { findHandleProblem, normalizeHandle } from './handle';

interface HandleFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'label'
> {
  /** A handle that is too short counts as an error only once the form has been submitted. */
  isSubmitted: boolean;
  /** False while the value is the account's own handle. */
  checksAvailability?: boolean;
}

/** Validates a handle and checks its availability while the user types. Submit `normalizeHandle(value)`. */
export function HandleField({
  isSubmitted,
  checksAvailability = true,
  error,
  ...fieldProps
}: HandleFieldProps) {
  const { t } = useTranslation();
  const handle = normalizeHandle(fieldProps.value);
  const problem = findHandleProblem(handle);
  const isSettled = useDebouncedValue(handle) === handle;
  const { data: isAvailable, isLoading } = useHandleAvailability(
    handle,
    checksAvailability && isSettled && problem === null,
  );
  const lengths = {
    minLength: LIMITS.minHandleLength,
    maxLength: LIMITS.maxHandleLength,
  };

  function getError() {
    if (problem && (problem !== 'tooShort' || isSubmitted)) {
      return t(`auth.handle.${problem}`, lengths);
    }
    return isAvailable === false ? t('errors.handle_taken') : error;
  }

  return (
    <TextField
      label={t('auth.handle.label')}
      icon="at"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      hint={
        isAvailable
          ? t('auth.handle.available', { handle })
          : t('auth.handle.hint', lengths)
      }
      error={getError()}
      trailing={
        isLoading ? (
          <Spinner />
        ) : (
          isAvailable &&
          !error && <Icon name="checkmark-circle" color="verifiedText" />
        )
      }
      {...fieldProps}
    />
  );
}
