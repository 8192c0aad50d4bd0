import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findPrivacyZone, usePrivacyZones } from '../../../api/privacyZonesApi';
import type { Visibility } from '../../../api/types';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { VisibilityOptions } from '../../../components/common/VisibilityOptions';
import { confirmZoneVisibility } from '../../../components/post/confirmZoneVisibility';
import { useVisibilityDescriptions } from '../../../components/post/useVisibilityDescriptions';
import type { Coordinate } from '../../../utils/geoTypes';

interface VisibilityFieldProps {
  /** The post's pin. Inside a privacy zone, a wider audience needs confirmation. */
  coordinate: Coordinate;
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityField({
  coordinate,
  value,
  onChange,
}: VisibilityFieldProps) {
  const { t } = useTranslation();
  const descriptions = useVisibilityDescriptions();
  const { data: zones = [] } = usePrivacyZones();

  async function chooseVisibility(visibility: Visibility) {
    const zone = findPrivacyZone(zones, coordinate);
    if (await confirmZoneVisibility(zone, visibility)) {
      onChange(visibility);
    }
  }

  return (
    <View>
      <SectionHeader title={t('common.visibility.title')} />
      <VisibilityOptions
        value={value}
        descriptions={descriptions}
        onChange={visibility => void chooseVisibility(visibility)}
      />
    </View>
  );
}
