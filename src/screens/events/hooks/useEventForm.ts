import { StackActions } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  createEvent,
  createTimeZoneQueryOptions,
  updateEvent,
  useEventMutation,
  type EventDetails,
} from '../../../api/eventsApi';
import { useReversePlaceName } from '../../../api/placesApi';
import { showToast } from '../../../components/common/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useEnableEventNotifications } from '../../../notifications/useEnableEventNotifications';
import { usePlatform } from '../../../platform/PlatformContext';
import type { Coordinate } from '../../../utils/geoTypes';
import { getServerTimeMs } from '../../../utils/serverClock';
import {
  createFormValues,
  getEndError,
  getRequiredFieldErrors,
  hasExcessText,
  moveToTimeZone,
  toFormValues,
  toRequestFields,
  type EnteredValues,
  type EventFormErrors,
} from '../eventForm';
import { isEventOpen } from '../eventRules';

/** The state of the form that creates an event, or edits `event`. */
export function useEventForm(event: EventDetails | undefined) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const queryClient = useQueryClient();
  const { deviceInfo } = usePlatform();
  const enableNotifications = useEnableEventNotifications();
  // A retry after a lost response reuses the id, so it cannot create a second event.
  const [newEventId] = useState(() => createUuid());
  const [initialValues] = useState<EnteredValues>(() =>
    event
      ? toFormValues(event)
      : createFormValues(deviceInfo.timeZone, getServerTimeMs()),
  );
  const [enteredValues, setEnteredValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(
    JSON.stringify(enteredValues) !== JSON.stringify(initialValues),
  );

  const { data: venueTimeZone = enteredValues.timeZone } = useQuery(
    createTimeZoneQueryOptions(enteredValues.pin),
  );
  const suggestedPlaceName = useReversePlaceName(
    enteredValues.placeName === null ? enteredValues.pin : null,
  );
  const values = {
    ...moveToTimeZone(enteredValues, venueTimeZone),
    placeName: enteredValues.placeName ?? suggestedPlaceName ?? '',
  };
  const isScheduleEditable = !event || isEventOpen(event);
  const requiredFieldErrors = getRequiredFieldErrors(values);
  const endError = isScheduleEditable
    ? getEndError(values, getServerTimeMs())
    : undefined;
  const errors: EventFormErrors = {
    ...(hasSubmitted && requiredFieldErrors),
    endAt: endError,
  };

  const saving = useEventMutation(async (pin: Coordinate) => {
    const timeZone = await queryClient.query(createTimeZoneQueryOptions(pin));
    const fields = toRequestFields(moveToTimeZone(values, timeZone), pin);
    return event
      ? updateEvent(event.id, fields)
      : createEvent({ ...fields, id: newEventId });
  });

  function leaveForm({ id }: EventDetails) {
    allowLeaving();
    enableNotifications();
    showToast(t(event ? 'events.form.saved' : 'events.form.created'));
    closeScreen(
      event
        ? StackActions.pop()
        : StackActions.replace('Event', { eventId: id }),
    );
  }

  function submitForm() {
    setHasSubmitted(true);
    const hasError = [
      ...Object.values(requiredFieldErrors),
      endError,
      hasExcessText(values),
    ].some(Boolean);
    if (hasError || !values.pin) {
      showToast(t('events.form.incomplete'), { tone: 'error' });
    } else {
      saving.mutate(values.pin, { onSuccess: leaveForm });
    }
  }

  return {
    values,
    errors,
    isScheduleEditable,
    isSaving: saving.isPending,
    saveError: saving.error,
    changeValues: (patch: Partial<EnteredValues>) =>
      setEnteredValues(current => ({
        ...moveToTimeZone(current, venueTimeZone),
        ...patch,
      })),
    submitForm,
  };
}

export type EventForm = ReturnType<typeof useEventForm>;
