import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../auth/useCurrentUser';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { EditorSection } from './components/EditorSection';
import { ExportRow } from './components/ExportRow';
import { OperatorSection } from './components/OperatorSection';
import { PrivacySection } from './components/PrivacySection';
import { SettingsSection } from './components/SettingsSection';
import { SignOutRow } from './components/SignOutRow';

const AVATAR_SIZE = 56;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { appVersion, buildNumber } = usePlatform().deviceInfo;

  return (
    <FormScreen header={<Header title={t('settings.title')} />}>
      <SettingsSection>
        <ListRow
          leading={<Avatar user={currentUser} size={AVATAR_SIZE} />}
          title={currentUser.displayName}
          description={currentUser.email}
          numberOfLines={1}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </SettingsSection>
      {currentUser.isEditor && <EditorSection />}
      <PrivacySection />
      <SettingsSection title={t('settings.sections.app')}>
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          description={t('settings.notifications.description')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="library-outline"
          title={t('settings.credits.title')}
          description={t('settings.credits.description')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsSection>
      <OperatorSection />
      <SettingsSection title={t('settings.sections.account')}>
        <ExportRow />
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.title')}
          description={t('settings.deletion.description')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <AppText variant="metadata" align="center">
        {t('settings.version', { appVersion, buildNumber })}
      </AppText>
    </FormScreen>
  );
}
