import { memo } from 'react';

import { Icon } from '../common/Icon';
import { pinSizes } from './Pin';
import { PinMarker, type MarkerProps } from './PinMarker';

const variants = {
  event: { icon: 'calendar', fill: 'event', content: 'onFill' },
  place: { icon: 'location', fill: 'action', content: 'onAction' },
  privacyZone: { icon: 'lock-closed', fill: 'countBadge', content: 'onFill' },
} as const;

interface DiscMarkerProps extends MarkerProps {
  variant: keyof typeof variants;
  count?: number;
}

export const DiscMarker = memo(function DiscMarkerContent({
  variant,
  ...markerProps
}: DiscMarkerProps) {
  const { icon, fill, content } = variants[variant];
  return (
    <PinMarker
      {...markerProps}
      size={markerProps.isSelected ? pinSizes.thumbnail : pinSizes.disc}
      discColor={fill}
      contentKey={icon}
    >
      <Icon name={icon} size={18} color={content} />
    </PinMarker>
  );
});
