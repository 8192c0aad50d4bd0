import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  removeModerator,
  useModeratorMutation,
} from '../../../api/layerModeratorsApi';
import { useDeleteLayer, type Layer } from '../../../api/layersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import type { MenuAction } from '../../../components/common/ActionMenu';
import { runLayerAction } from '../../../components/layer/runLayerAction';
import { useCloseScreen } from '../../../navigation/useCloseScreen';

/** What the viewer's role lets them do to the Layer itself: edit and delete it, or leave it. */
export function useLayerActions({ id, name, viewerRole }: Layer): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const userId = useCurrentUser().id;
  const deletion = useDeleteLayer(id);
  const departure = useModeratorMutation(() => removeModerator(id, userId));

  async function deleteLayer() {
    await deletion.mutateAsync();
    closeScreen(StackActions.popToTop());
  }

  async function leaveLayer() {
    await departure.mutateAsync();
    closeScreen(StackActions.popToTop());
  }

  switch (viewerRole) {
    case 'owner':
      return [
        {
          icon: 'create-outline',
          label: t('layers.form.editTitle'),
          onPress: () => navigation.navigate('EditLayer', { layerId: id }),
        },
        {
          icon: 'trash-outline',
          label: t('layers.actions.delete.label'),
          isDestructive: true,
          onPress: () => void runLayerAction('delete', name, deleteLayer),
        },
      ];
    case 'co':
      return [
        {
          icon: 'exit-outline',
          label: t('layers.actions.leave.label'),
          isDestructive: true,
          onPress: () => void runLayerAction('leave', name, leaveLayer),
        },
      ];
    case null:
      return [];
  }
}
