import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { fitCamera } from '../../../components/map/mapGeometry';
import { PointPickerMap } from '../../../components/map/PointPickerMap';
import { useMapCamera } from '../../../components/map/useMapCamera';
import { PlacePickerSheet } from '../../../components/place/PlacePickerSheet';
import { getCircleBounds } from '../../../utils/geo';
import type { Coordinate } from '../../../utils/geoTypes';
import { ZoneArea } from './ZoneArea';

interface ZoneEditorMapProps {
  center: Coordinate | null;
  radiusM: number;
  onMove: (center: Coordinate) => void;
}

/** The camera follows the circle whenever it moves or changes size. */
export function ZoneEditorMap({ center, radiusM, onMove }: ZoneEditorMapProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { mapRef, viewport, setViewport, showBounds } = useMapCamera();
  const [isSearchVisible, setIsSearchVisible] = useState(false);
  const bounds = center && getCircleBounds(center, radiusM);
  const isReady = viewport !== null;

  const showZone = useEffectEvent(() => bounds && showBounds(bounds));
  useEffect(() => {
    showZone();
  }, [isReady, center, radiusM]);

  return (
    <>
      <PointPickerMap
        ref={mapRef}
        initialCamera={bounds && fitCamera(bounds, { width, height: width })}
        hint={t('settings.zones.mapHint')}
        onViewportChange={setViewport}
        onPress={onMove}
        onLocate={onMove}
        buttons={
          <IconButton
            variant="floating"
            icon="search"
            label={t('settings.zones.search')}
            onPress={() => setIsSearchVisible(true)}
          />
        }
      >
        {center && (
          <ZoneArea center={center} radiusM={radiusM} onMove={onMove} />
        )}
      </PointPickerMap>
      <PlacePickerSheet
        isVisible={isSearchVisible}
        onClose={() => setIsSearchVisible(false)}
        onSelect={onMove}
      />
    </>
  );
}
