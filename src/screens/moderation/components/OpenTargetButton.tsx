import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QueueItem } from '../../../api/moderationApi';
import { Button } from '../../../components/common/Button';

/** Opens a reported Layer or public event, whose posts the card does not show. Renders nothing for other targets. */
export function OpenTargetButton({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content, targetId } = item;
  const buttonProps = { variant: 'outline', size: 'medium' } as const;

  if (content.type === 'layer') {
    return (
      <Button
        {...buttonProps}
        icon="layers-outline"
        label={t('layers.open')}
        onPress={() => navigation.navigate('Layer', { layerId: targetId })}
      />
    );
  }
  if (content.type === 'event' && content.visibility === 'public') {
    return (
      <Button
        {...buttonProps}
        icon="calendar-outline"
        label={t('moderation.queue.openEvent')}
        onPress={() => navigation.navigate('Event', { eventId: targetId })}
      />
    );
  }
  return null;
}
