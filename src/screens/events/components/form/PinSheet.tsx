import { useState, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import {
  Sheet,
  type SheetControlProps,
} from '../../../../components/common/Sheet';
import { DiscMarker } from '../../../../components/map/DiscMarker';
import { STREET_ZOOM } from '../../../../components/map/mapGeometry';
import { PointPickerMap } from '../../../../components/map/PointPickerMap';
import { useCurrentPosition } from '../../../../location/position';
import type { MapViewHandle } from '../../../../platform/types/map';
import { spacing } from '../../../../styles/tokens';
import type { Coordinate } from '../../../../utils/geoTypes';

interface PinPickerProps {
  initialPin: Coordinate | null;
  onConfirm: (pin: Coordinate) => void;
}

export function PinSheet({
  initialPin,
  onConfirm,
  ...sheetProps
}: PinPickerProps & SheetControlProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasList title={t('events.pin.title')}>
      <PinPicker
        initialPin={initialPin}
        onConfirm={pin => {
          sheetProps.onClose();
          onConfirm(pin);
        }}
      />
    </Sheet>
  );
}

/** Mounts each time that the sheet opens, so it starts from the form's pin. Without one, the pin follows the user. */
function PinPicker({ initialPin, onConfirm }: PinPickerProps) {
  const { t } = useTranslation();
  const [chosenPin, setChosenPin] = useState(initialPin);
  // The position can be a low-power fix until the map's precise watch reports.
  const position = useCurrentPosition();
  const pin = chosenPin ?? position;
  const mapRef = useRef<MapViewHandle>(null);

  function movePinToUser(center: Coordinate) {
    setChosenPin(center);
    mapRef.current?.moveCamera(
      { center, zoom: STREET_ZOOM },
      { animated: true },
    );
  }

  return (
    <View style={styles.picker}>
      <PointPickerMap
        ref={mapRef}
        initialCamera={pin && { center: pin, zoom: STREET_ZOOM }}
        hint={t('events.pin.hint')}
        onPress={setChosenPin}
        onLocate={movePinToUser}
      >
        {pin && (
          <DiscMarker
            variant="event"
            id="venue"
            label={t('events.pin.marker')}
            lat={pin.lat}
            lng={pin.lng}
            onDragEnd={setChosenPin}
          />
        )}
      </PointPickerMap>
      <Button
        label={t('events.pin.confirm')}
        isDisabled={pin === null}
        onPress={() => pin && onConfirm(pin)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
