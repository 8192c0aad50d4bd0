import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useNearbyEvents } from '../../../../api/eventsApi';
import { EmptyState } from '../../../../components/common/EmptyState';
import { useCoarsePosition } from '../../../../location/position';
import { useLocationPermission } from '../../../../location/useLocationPermission';
import type { Coordinate } from '../../../../utils/geoTypes';
import { EventList } from './EventList';

export function NearbyEvents() {
  const { t } = useTranslation();
  const position = useCoarsePosition();
  const { isDenied, enableLocation } = useLocationPermission();
  if (position) {
    return <EventsAround position={position} />;
  }
  return (
    <ScrollView>
      {isDenied ? (
        <EmptyState
          icon="location-outline"
          title={t('events.list.locationTitle')}
          message={t('events.list.locationMessage')}
          action={{
            label: t('common.location.turnOn'),
            onPress: enableLocation,
          }}
        />
      ) : (
        <EmptyState
          icon="locate-outline"
          tone="neutral"
          title={t('events.list.locatingTitle')}
          message={t('events.list.locatingMessage')}
        />
      )}
    </ScrollView>
  );
}

function EventsAround({ position }: { position: Coordinate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EventList
      query={useNearbyEvents(position)}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          tone="event"
          title={t('events.list.empty.nearby.title')}
          message={t('events.list.empty.nearby.message')}
          action={{
            label: t('events.list.create'),
            icon: 'add',
            onPress: () => navigation.navigate('EditEvent'),
          }}
        />
      }
    />
  );
}
