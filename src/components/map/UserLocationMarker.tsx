import { useTranslation } from 'react-i18next';

import { useCurrentPosition } from '../../location/position';
import { usePreciseWatch } from '../../location/usePreciseWatch';
import { DotMarker } from './DotMarker';

/** Follows the user's position without rendering the map around it again. */
export function UserLocationMarker() {
  const { t } = useTranslation();
  const position = useCurrentPosition();
  usePreciseWatch();
  return (
    position && <DotMarker {...position} label={t('common.location.you')} />
  );
}
