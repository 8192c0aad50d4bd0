import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useWithdrawPost,
  type LayerSubmission,
} from '../../../../api/layersApi';
import { ActionMenu } from '../../../../components/common/ActionMenu';
import { Badge } from '../../../../components/common/Badge';
import { confirmAction } from '../../../../components/common/confirmAction';
import { showErrorToast, showToast } from '../../../../components/common/toast';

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

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      title: t('layers.withdrawal.title', { name }),
      message: t('layers.withdrawal.message'),
      confirmLabel: t('layers.withdrawal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate(layerId, {
        onSuccess: () => showToast(t('layers.withdrawal.done', { name })),
        onError: showErrorToast,
      });
    }
  }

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
            label: t('layers.withdrawal.action'),
            description: isPending
              ? t('layers.picker.state.pending')
              : undefined,
            isDestructive: true,
            onPress: () => void confirmWithdrawal(),
          },
        ]}
      />
    </>
  );
}
