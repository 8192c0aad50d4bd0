import type { LayerSummary } from '../../api/layersApi';
import { i18n } from '../../i18n';
import { formatCount } from '../../utils/formatCount';
import { formatDistance } from '../../utils/formatDistance';
import { joinMetadata } from '../../utils/text';
import type { IconName } from '../common/Icon';

export const layerTypeIcons = {
  thematic: 'layers-outline',
  regional: 'map-outline',
} as const satisfies Record<LayerSummary['type'], IconName>;

export const approvalModeIcons = {
  auto: 'flash-outline',
  manual: 'checkmark-done-outline',
} as const satisfies Record<LayerSummary['approvalMode'], IconName>;

export function formatPostCount(count: number): string {
  return i18n.t('layers.postCount', { count, value: formatCount(count) });
}

export function formatFollowerCount(count: number): string {
  return i18n.t('layers.followerCount', { count, value: formatCount(count) });
}

function formatBoundaryDistance(distanceM: number, usesMetricSystem: boolean) {
  return distanceM === 0
    ? i18n.t('layers.youAreInside')
    : i18n.t('common.location.away', {
        distance: formatDistance(distanceM, usesMetricSystem),
      });
}

/** "Sunsets · 214 posts · 1.2k followers", or "Regional · 58 posts · 300 m away". */
export function formatLayerMetadata(
  layer: LayerSummary,
  usesMetricSystem: boolean,
): string {
  return joinMetadata(
    layer.type === 'regional' ? i18n.t('layers.type.regional') : layer.theme,
    formatPostCount(layer.postCount),
    layer.distanceM === null
      ? formatFollowerCount(layer.followerCount)
      : formatBoundaryDistance(layer.distanceM, usesMetricSystem),
  );
}
