import { useNavigation } from '@react-navigation/native';

import { isNotFoundError } from '../../../api/ApiError';
import { useEvent } from '../../../api/eventsApi';
import { Badge } from '../../../components/common/Badge';

/** Links a post to its event. It renders nothing until the event has loaded. */
export function EventChip({ eventId }: { eventId: string }) {
  const navigation = useNavigation();
  const { data: event, error } = useEvent(eventId);
  if (!event || isNotFoundError(error)) {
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
