import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../components/common/confirmAction';
import { useLocationPermission } from '../location/useLocationPermission';
import type { RootParamList } from './routes';

/** Returns a function that opens Create, or explains that it needs the location permission. */
export function useOpenCreate() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isDenied, enableLocation } = useLocationPermission();

  async function offerLocation() {
    const isConfirmed = await confirmAction({
      title: t('common.tabs.locationTitle'),
      message: t('common.tabs.locationMessage'),
      confirmLabel: t(
        status === 'blocked' ? 'common.openSettings' : 'common.location.turnOn',
      ),
      cancelLabel: t('common.location.notNow'),
    });
    if (isConfirmed) {
      enableLocation();
    }
  }

  return function openCreate(params?: RootParamList['Create']): void {
    if (isDenied) {
      void offerLocation();
    } else {
      navigation.navigate('Create', params);
    }
  };
}
