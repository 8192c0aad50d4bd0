import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayerModerators } from '../../../../api/layerModeratorsApi';
import type { Layer } from '../../../../api/layersApi';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { QueryState } from '../../../../components/common/QueryState';
import { Sheet } from '../../../../components/common/Sheet';
import { RowsSkeleton } from '../../../../components/common/Skeleton';
import { UserRow } from '../../../../components/common/UserRow';

export function ModeratorsRow({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const moderatorsQuery = useLayerModerators(layer.id);
  const moderators = moderatorsQuery.data?.filter(
    ({ state }) => state === 'active',
  );

  function openProfile(handle: string) {
    setIsSheetVisible(false);
    navigation.navigate('UserProfile', { handle });
  }

  return (
    <>
      <ListRow
        leading={<Avatar user={layer.owner} />}
        title={t('layers.detail.curatedBy', { handle: layer.owner.handle })}
        description={
          moderators
            ? t('layers.detail.moderatorCount', { count: moderators.length })
            : t('layers.team.title')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('layers.team.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryState
          query={moderatorsQuery}
          skeleton={<RowsSkeleton rowCount={2} />}
        >
          {() =>
            moderators?.map(({ user, role }) => (
              <UserRow
                key={user.id}
                user={user}
                detail={t(`layers.team.role.${role}`)}
                onPress={() => openProfile(user.handle)}
              />
            ))
          }
        </QueryState>
      </Sheet>
    </>
  );
}
