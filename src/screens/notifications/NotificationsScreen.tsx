import { useTranslation } from 'react-i18next';

import {
  useNotifications,
  type Notification,
} from '../../api/notificationsApi';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { OfflineBar } from '../../components/common/OfflineBar';
import { PagedList } from '../../components/common/PagedList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { NotificationRow } from './components/NotificationRow';
import { useNewNotificationIds } from './hooks/useNewNotificationIds';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const query = useNotifications();
  const newIds = useNewNotificationIds(query.data);

  function renderNotification(notification: Notification, index: number) {
    const isNew = newIds.has(notification.id);
    const previous = query.data?.[index - 1];
    const startsSection = previous
      ? newIds.has(previous.id) !== isNew
      : newIds.size > 0;
    return (
      <>
        {startsSection && (
          <SectionHeader
            title={t(`notifications.sections.${isNew ? 'new' : 'earlier'}`)}
          />
        )}
        <NotificationRow notification={notification} isNew={isNew} />
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          trailing={
            <IconButton
              icon="settings-outline"
              label={t('notifications.settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      {query.data && <OfflineBar />}
      <PagedList
        query={query}
        renderItem={renderNotification}
        getKey={notification => notification.id}
        gap={4}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}
