import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '../../../../api/layersApi';
import { ActionMenu } from '../../../../components/common/ActionMenu';
import { IconButton } from '../../../../components/common/IconButton';
import { ReportSheet } from '../../../../components/moderation/ReportSheet';
import { useBlockActions } from '../../../../components/people/useBlockActions';
import { useCloseScreen } from '../../../../navigation/useCloseScreen';
import { useShareLink } from '../../../../navigation/useShareLink';
import { useLayerActions } from '../../hooks/useLayerActions';

export function LayerHeaderActions({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const shareLink = useShareLink();
  const { buildBlockAction } = useBlockActions();
  const roleActions = useLayerActions(layer);
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isOwner = layer.viewerRole === 'owner';

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareLink({ title: layer.name, path: `l/${layer.id}` })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionMenu
        title={layer.name}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          !isOwner && {
            icon: 'flag-outline',
            label: t('common.report'),
            onPress: () => setOpenSheet('report'),
          },
          !isOwner && buildBlockAction(layer.owner, closeScreen),
          ...roleActions,
        ]}
      />
      <ReportSheet
        targetType="layer"
        targetId={layer.id}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
      />
    </>
  );
}
