import { useTranslation } from 'react-i18next';

import { Header } from '../../components/layout/Header';
import type { RootScreenProps } from '../../navigation/routes';
import { EventLoader } from './components/EventLoader';
import { EventEditor } from './components/form/EventEditor';

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>) {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  const header = (
    <Header
      leading="close"
      title={t(eventId ? 'events.detail.edit' : 'events.newEvent')}
    />
  );

  return eventId ? (
    <EventLoader eventId={eventId} header={header}>
      {event => <EventEditor header={header} event={event} />}
    </EventLoader>
  ) : (
    <EventEditor header={header} />
  );
}
