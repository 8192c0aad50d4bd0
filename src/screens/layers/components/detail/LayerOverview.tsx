import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Layer } from '../../../../api/layersApi';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import {
  approvalModeIcons,
  formatFollowerCount,
  formatPostCount,
} from '../../../../components/layer/layerText';
import { spacing } from '../../../../styles/tokens';
import { joinMetadata } from '../../../../utils/text';
import { createBoundaryDraft } from '../../boundary';
import { BoundaryPreview } from '../boundary/BoundaryPreview';
import { CoverMosaic } from '../CoverMosaic';
import { InvitationCard } from '../InvitationCard';
import { LayerFollowButton } from '../LayerFollowButton';
import { LayerRules } from './LayerRules';
import { ModerationRow } from './ModerationRow';
import { ModeratorsRow } from './ModeratorsRow';

interface LayerOverviewProps {
  layer: Layer;
  onShowMap: () => void;
}

/** Everything above the Layer's posts. */
export function LayerOverview({ layer, onShowMap }: LayerOverviewProps) {
  const { t } = useTranslation();
  const { boundary } = layer;
  const boundaryDraft = useMemo(
    () => boundary && createBoundaryDraft(boundary),
    [boundary],
  );

  return (
    <View style={styles.overview}>
      {boundaryDraft ? (
        <BoundaryPreview
          draft={boundaryDraft}
          label={t('common.location.map', { name: layer.name })}
          onPress={onShowMap}
        />
      ) : (
        layer.covers.length > 0 && <CoverMosaic layer={layer} />
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {layer.name}
        </AppText>
        <View style={styles.row}>
          <AppText variant="metadata" style={styles.counts}>
            {joinMetadata(
              formatPostCount(layer.postCount),
              formatFollowerCount(layer.followerCount),
            )}
          </AppText>
          <LayerFollowButton layer={layer} />
        </View>
      </View>
      <View style={styles.row}>
        <Badge tone="action" icon="pricetag-outline" label={layer.theme} />
        {boundary && (
          <Badge icon="map-outline" label={t('layers.type.regional')} />
        )}
        <Badge
          icon={approvalModeIcons[layer.approvalMode]}
          label={t(`layers.detail.approval.${layer.approvalMode}`)}
        />
      </View>
      {layer.isViewerInvited && <InvitationCard layer={layer} />}
      {layer.viewerRole && <ModerationRow layer={layer} />}
      <LayerRules rules={layer.rules} />
      <View>
        <ModeratorsRow layer={layer} />
        <SectionHeader title={t('layers.detail.posts')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  heading: { gap: spacing.xs },
  counts: { flexGrow: 1 },
});
