import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/eventsApi';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { EventEditor } from './components/form/EventEditor';

export function EditEventScreen({ route }: RootScreenProps<'EditEvent'>) {
  const { t } = useTranslation();
  const eventId = route.params?.eventId;
  return eventId ? (
    <ExistingEventEditor eventId={eventId} />
  ) : (
    <EventEditor
      header={<Header leading="close" title={t('events.newEvent')} />}
    />
  );
}

function ExistingEventEditor({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const eventQuery = useEvent(eventId);
  const header = <Header leading="close" title={t('events.detail.edit')} />;
  return (
    <QueryScreen query={eventQuery} header={header}>
      {event => <EventEditor header={header} event={event} />}
    </QueryScreen>
  );
}
