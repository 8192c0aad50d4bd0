import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../../api/usersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ListRow } from '../../../components/common/ListRow';
import { FollowRequestsRow } from '../../../components/people/FollowRequestsRow';
import { FollowerApprovalRow } from './FollowerApprovalRow';
import { MakePrivateRow } from './MakePrivateRow';
import { SettingsSection } from './SettingsSection';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, approvesFollowers } = useCurrentUser();
  const { data: profile } = useProfile(id, approvesFollowers);

  return (
    <SettingsSection title={t('settings.sections.privacy')}>
      <FollowerApprovalRow />
      {approvesFollowers && (
        <FollowRequestsRow requestCount={profile?.followRequestCount ?? 0} />
      )}
      <ListRow
        icon="home-outline"
        title={t('settings.zones.title')}
        description={t('settings.zones.description')}
        onPress={() => navigation.navigate('PrivacyZones')}
      />
      <ListRow
        icon="ban-outline"
        title={t('settings.blocked.title')}
        description={t('settings.blocked.description')}
        onPress={() => navigation.navigate('BlockedAccounts')}
      />
      <MakePrivateRow />
    </SettingsSection>
  );
}
