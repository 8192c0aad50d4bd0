import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeletePrivacyZone,
  useSavePrivacyZone,
  type PrivacyZone,
} from '../../../api/privacyZonesApi';
import { confirmAction } from '../../../components/common/confirmAction';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useCurrentPosition } from '../../../location/position';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { wrapLongitude } from '../../../utils/geo';
import type { Coordinate } from '../../../utils/geoTypes';
import { countGraphemes } from '../../../utils/text';

const DEFAULT_RADIUS_M = 200;

interface ZoneValues {
  name: string;
  center: Coordinate | null;
  radiusM: number;
}

function getInitialValues(zone: PrivacyZone | undefined): ZoneValues {
  return zone
    ? { name: zone.name, center: zone, radiusM: zone.radiusM }
    : { name: '', center: null, radiusM: DEFAULT_RADIUS_M };
}

/** Edits `zone`, or a new zone around the user when it is undefined. */
export function useZoneForm(zone: PrivacyZone | undefined) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const save = useSavePrivacyZone(zone?.id);
  const deletion = useDeletePrivacyZone();
  const [initialValues] = useState(() => getInitialValues(zone));
  const [values, setAllValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(values !== initialValues);
  const position = useCurrentPosition();
  // An unplaced zone follows the position, because the first one may be a low-power fix that is 100 m off.
  const center = values.center ?? position;
  const { radiusM } = values;
  const name = values.name.trim();

  function leaveScreen(message: string) {
    showToast(message);
    allowLeaving();
    closeScreen();
  }

  function saveZone() {
    setIsSubmitted(true);
    const isNameValid =
      name !== '' && countGraphemes(name) <= LIMITS.maxPrivacyZoneNameLength;
    if (isNameValid && center) {
      save.mutate(
        { name, lat: center.lat, lng: wrapLongitude(center.lng), radiusM },
        { onSuccess: () => leaveScreen(t('settings.zones.saved')) },
      );
    }
  }

  async function confirmDeletion(target: PrivacyZone) {
    const isConfirmed = await confirmAction({
      title: t('settings.zones.deleteTitle', { name: target.name }),
      message: t('settings.zones.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(target.id, {
        onSuccess: () => leaveScreen(t('settings.zones.deleted')),
        onError: showErrorToast,
      });
    }
  }

  return {
    values: { ...values, center },
    nameError:
      isSubmitted && name === '' ? t('settings.zones.nameRequired') : null,
    centerError:
      isSubmitted && !center ? t('settings.zones.centerRequired') : null,
    saveError: save.error,
    isSaving: save.isPending,
    setValues: (changes: Partial<ZoneValues>) =>
      setAllValues(previous => ({ ...previous, ...changes })),
    saveZone,
    deleteZone: (target: PrivacyZone) => void confirmDeletion(target),
  };
}
