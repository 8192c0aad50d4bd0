import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  removeModerator,
  transferLayer,
  useModeratorMutation,
  type LayerModerator,
} from '../../../../api/layerModeratorsApi';
import type { Layer } from '../../../../api/layersApi';
import { ActionMenu } from '../../../../components/common/ActionMenu';
import { IconButton } from '../../../../components/common/IconButton';
import { UserRow } from '../../../../components/common/UserRow';
import { runLayerAction } from '../../../../components/layer/runLayerAction';

interface ModeratorRowProps {
  layer: Layer;
  moderator: LayerModerator;
}

export function ModeratorRow({
  layer,
  moderator: { user, role, state },
}: ModeratorRowProps) {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const removal = useModeratorMutation(() =>
    removeModerator(layer.id, user.id),
  );
  const transfer = useModeratorMutation(() => transferLayer(layer.id, user.id));
  const name = `@${user.handle}`;
  const isInvited = state === 'invited';
  const removalAction = isInvited ? 'cancelInvitation' : 'removeModerator';

  return (
    <>
      <UserRow
        user={user}
        numberOfLines={2}
        detail={t(`layers.team.role.${isInvited ? 'invited' : role}`)}
        trailing={
          layer.viewerRole === 'owner' &&
          role === 'co' && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('layers.team.menu', { name })}
              onPress={() => setIsMenuVisible(true)}
            />
          )
        }
      />
      <ActionMenu
        title={name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          !isInvited && {
            icon: 'key-outline',
            label: t('layers.actions.transfer.label'),
            onPress: () =>
              void runLayerAction('transfer', name, transfer.mutateAsync),
          },
          {
            icon: 'person-remove-outline',
            label: t(`layers.actions.${removalAction}.label`),
            isDestructive: true,
            onPress: () =>
              void runLayerAction(removalAction, name, removal.mutateAsync),
          },
        ]}
      />
    </>
  );
}
