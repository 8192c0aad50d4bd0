import { useNavigation } from '@react-navigation/native';

import { useEvent } from '../../api/eventsApi';
import { Badge } from '../common/Badge';
import { getAvailableData } from '../common/QueryState';

/** Links a post to its event. It renders nothing until the event has loaded. */
export function EventChip({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const event = getAvailableData(useEvent(eventId));
  if (!event) {
    return null;
  }
  return (
    <Badge
      icon="calendar"
      tone="event"
      label={event.title}
      onPress={() => navigation.navigate('Event', { eventId })}
    />
  );
}
