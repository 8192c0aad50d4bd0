import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findPrivacyZone, usePrivacyZones } from '../../../api/privacyZonesApi';
import type { Visibility } from '../../../api/types';
import { OptionRow } from '../../../components/common/OptionRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { visibilityIcons } from '../../../components/common/VisibilitySheet';
import { confirmZoneVisibility } from '../../../components/post/confirmZoneVisibility';
import { useVisibilityDescriptions } from '../../../components/post/useVisibilityDescriptions';
import type { Coordinate } from '../../../utils/geoTypes';

const VISIBILITIES = ['public', 'followers', 'private'] as const;

interface VisibilityOptionsProps {
  /** The post's pin. Inside a privacy zone, a wider audience needs confirmation. */
  coordinate: Coordinate;
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({
  coordinate,
  value,
  onChange,
}: VisibilityOptionsProps) {
  const { t } = useTranslation();
  const descriptions = useVisibilityDescriptions();
  const { data: zones = [] } = usePrivacyZones();
  const title = t('common.visibility.title');

  async function chooseVisibility(visibility: Visibility) {
    const zone = findPrivacyZone(zones, coordinate);
    if (await confirmZoneVisibility(zone, visibility)) {
      onChange(visibility);
    }
  }

  return (
    <View role="radiogroup" aria-label={title}>
      <SectionHeader title={title} />
      {VISIBILITIES.map(visibility => (
        <OptionRow
          key={visibility}
          icon={visibilityIcons[visibility]}
          title={t(`common.visibility.${visibility}`)}
          description={descriptions[visibility]}
          isSelected={visibility === value}
          onPress={() => void chooseVisibility(visibility)}
        />
      ))}
    </View>
  );
}
