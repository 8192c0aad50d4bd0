import { useTranslation } from 'react-i18next';

import type { EventState } from '../../api/eventsApi';
import type { Tone } from '../../styles/tones';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

const appearances: Record<EventState, { icon: IconName; tone: Tone }> = {
  upcoming: { icon: 'time', tone: 'warning' },
  ongoing: { icon: 'ellipse', tone: 'event' },
  ended: { icon: 'checkmark-circle', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
};

export function EventStateBadge({ state }: { state: EventState }) {
  const { t } = useTranslation();
  return <Badge label={t(`events.state.${state}`)} {...appearances[state]} />;
}
