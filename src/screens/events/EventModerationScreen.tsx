import { useTranslation } from 'react-i18next';

import { useEvent } from '../../api/eventsApi';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { ModerationView } from './components/moderation/ModerationView';

export function EventModerationScreen({
  route,
}: RootScreenProps<'EventModeration'>) {
  const { t } = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  const header = <Header title={t('events.moderation.title')} />;
  return (
    <QueryScreen query={eventQuery} header={header}>
      {event => <ModerationView event={event} header={header} />}
    </QueryScreen>
  );
}
