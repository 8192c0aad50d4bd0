import { useTranslation } from 'react-i18next';

import {
  useLayerFollowToggle,
  type LayerSummary,
} from '../../../api/layersApi';
import { Button } from '../../../components/common/Button';

interface LayerFollowButtonProps {
  layer: LayerSummary;
  /** Fills the button until the Layer is followed. */
  isPrimary?: boolean;
}

export function LayerFollowButton({
  layer,
  isPrimary = false,
}: LayerFollowButtonProps) {
  const { t } = useTranslation();
  const toggleFollow = useLayerFollowToggle(layer);
  const label = t(layer.isFollowed ? 'layers.following' : 'layers.follow');
  return (
    <Button
      size="small"
      variant={isPrimary && !layer.isFollowed ? 'filled' : 'soft'}
      icon={layer.isFollowed ? 'checkmark' : undefined}
      label={label}
      accessibilityLabel={`${label} ${layer.name}`}
      onPress={toggleFollow}
    />
  );
}
