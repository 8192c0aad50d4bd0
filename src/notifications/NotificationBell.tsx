import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '../api/notificationsApi';
import { IconButton } from '../components/common/IconButton';

/** Floats over the map and opens the inbox. */
export function NotificationBell({ size }: { size?: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={
        count > 0
          ? t('notifications.bellUnread', { count })
          : t('notifications.title')
      }
      variant="floating"
      size={size}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
