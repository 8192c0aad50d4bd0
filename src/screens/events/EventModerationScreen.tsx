import { useTranslation } from 'react-i18next';

import { Header } from '../../components/layout/Header';
import type { RootScreenProps } from '../../navigation/routes';
import { EventLoader } from './components/EventLoader';
import { ModerationView } from './components/moderation/ModerationView';

export function EventModerationScreen({
  route,
}: RootScreenProps<'EventModeration'>) {
  const { t } = useTranslation();
  const header = <Header title={t('events.moderation.title')} />;
  return (
    <EventLoader eventId={route.params.eventId} header={header}>
      {event => <ModerationView event={event} header={header} />}
    </EventLoader>
  );
}
