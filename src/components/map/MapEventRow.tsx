import { useNavigation } from '@react-navigation/native';

import type { MapEvent } from '../../api/mapApi';
import { useDistanceText } from '../../location/position';
import { joinMetadata } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { useEventScheduleText } from '../event/useEventScheduleText';

export function MapEventRow({ event }: { event: MapEvent }) {
  const navigation = useNavigation();
  const scheduleText = useEventScheduleText(event);
  const distanceText = useDistanceText(event);
  return (
    <ListRow
      leading={<IconTile icon="calendar" tone="event" size={52} />}
      title={event.title}
      description={joinMetadata(scheduleText, distanceText, event.placeName)}
      numberOfLines={2}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
