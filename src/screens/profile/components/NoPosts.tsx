import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { UserSummary } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { EmptyState } from '../../../components/common/EmptyState';
import { useOpenCreate } from '../../../navigation/useOpenCreate';

interface NoPostsProps {
  user: UserSummary;
  isSavedList: boolean;
  style?: StyleProp<ViewStyle>;
}

export function NoPosts({ user, isSavedList, style }: NoPostsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCreate = useOpenCreate();
  const isOwn = useCurrentUser().id === user.id;

  if (isSavedList) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('profile.empty.savedTitle')}
        message={t('profile.empty.savedMessage')}
        action={{
          label: t('profile.empty.explore'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
        }}
        style={style}
      />
    );
  }
  return isOwn ? (
    <EmptyState
      icon="location-outline"
      title={t('profile.empty.ownTitle')}
      message={t('profile.empty.ownMessage')}
      action={{ label: t('profile.empty.create'), onPress: openCreate }}
      style={style}
    />
  ) : (
    <EmptyState
      icon="images-outline"
      tone="neutral"
      title={t('profile.empty.otherTitle')}
      message={t('profile.empty.otherMessage', { handle: user.handle })}
      style={style}
    />
  );
}
