import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawPost, type LayerSubmission } from '../../api/layersApi';
import { ActionMenu } from '../common/ActionMenu';
import { Badge } from '../common/Badge';
import { runLayerAction } from './runLayerAction';

/** Opens the Layer. For someone who may withdraw the post, it opens a menu with both. */
export function SubmissionChip({
  submission,
}: {
  submission: LayerSubmission;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const withdrawal = useWithdrawPost(submission.postId);
  const { layerId, layerName: name, canWithdraw } = submission;
  const isPending = submission.state === 'pending';
  const openLayer = () => navigation.navigate('Layer', { layerId });

  return (
    <>
      <Badge
        icon={isPending ? 'time-outline' : 'layers-outline'}
        tone={isPending ? 'warning' : 'neutral'}
        label={isPending ? t('layers.submission.pendingChip', { name }) : name}
        onPress={canWithdraw ? () => setIsMenuVisible(true) : openLayer}
      />
      <ActionMenu
        title={name}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          {
            icon: 'layers-outline',
            label: t('layers.open'),
            onPress: openLayer,
          },
          {
            icon: 'remove-circle-outline',
            label: t('layers.actions.withdraw.label'),
            description: isPending
              ? t('layers.picker.state.pending')
              : undefined,
            isDestructive: true,
            onPress: () =>
              void runLayerAction('withdraw', name, () =>
                withdrawal.mutateAsync(layerId),
              ),
          },
        ]}
      />
    </>
  );
}
