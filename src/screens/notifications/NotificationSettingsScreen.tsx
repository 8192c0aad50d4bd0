import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useNotificationPreferences,
  useUpdateNotificationPreferences,
  type NotificationType,
} from '../../api/notificationsApi';
import { AppText } from '../../components/common/AppText';
import { QueryState } from '../../components/common/QueryState';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RowsSkeleton } from '../../components/common/Skeleton';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { REMINDER_LEAD_MINUTES } from '../../notifications/reminders';
import { DevicePermissionRow } from './components/DevicePermissionRow';
import { TOPIC_SECTIONS } from './notificationTopics';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useNotificationPreferences();
  return (
    <FormScreen header={<Header title={t('notifications.settings.title')} />}>
      <QueryState query={query} skeleton={<RowsSkeleton rowCount={9} />}>
        {({ mutedTypes }) => (
          <>
            <DevicePermissionRow />
            <TopicSwitches mutedTypes={mutedTypes} />
            <AppText variant="metadata">
              {t('notifications.settings.footnote')}
            </AppText>
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}

function TopicSwitches({ mutedTypes }: { mutedTypes: NotificationType[] }) {
  const { t } = useTranslation();
  const { mutate: updatePreferences } = useUpdateNotificationPreferences();
  return TOPIC_SECTIONS.map(section => (
    <View key={section.name}>
      <SectionHeader
        title={t(`notifications.settings.sections.${section.name}`)}
      />
      {section.topics.map(({ name, icon, types }) => (
        <SwitchRow
          key={name}
          icon={icon}
          title={t(`notifications.settings.topics.${name}.title`)}
          description={t(`notifications.settings.topics.${name}.description`, {
            minutes: REMINDER_LEAD_MINUTES,
          })}
          value={types.some(type => !mutedTypes.includes(type))}
          onChange={isEnabled => updatePreferences({ types, isEnabled })}
        />
      ))}
    </View>
  ));
}
