import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function FollowRequestsRow({ requestCount }: { requestCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRequests = requestCount > 0;
  return (
    <ListRow
      leading={
        <IconTile
          icon="person-add-outline"
          tone={hasRequests ? 'action' : 'neutral'}
        />
      }
      title={t('profile.requests.title')}
      description={
        hasRequests
          ? t('profile.requests.waiting', { count: requestCount })
          : t('profile.requests.description')
      }
      onPress={() => navigation.navigate('FollowRequests')}
    />
  );
}
