import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import { ButtonPair } from '../../../../components/common/ButtonPair';
import { FieldError } from '../../../../components/common/FieldError';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { TextField } from '../../../../components/common/TextField';
import { DiscMarker } from '../../../../components/map/DiscMarker';
import { STREET_ZOOM } from '../../../../components/map/mapGeometry';
import { MiniMap } from '../../../../components/map/MiniMap';
import { PlacePickerSheet } from '../../../../components/place/PlacePickerSheet';
import { LIMITS } from '../../../../config/limits';
import { spacing } from '../../../../styles/tokens';
import { movePin } from '../../eventForm';
import type { EventForm } from '../../hooks/useEventForm';
import { PinSheet } from './PinSheet';

/** Leaves room for the pin, which stands above its coordinate. */
const MAP_PADDING = { top: 40, right: 0, bottom: 0, left: 0 };

export function VenueFields({ form }: { form: EventForm }) {
  const { t } = useTranslation();
  const [visibleSheet, setVisibleSheet] = useState<'search' | 'map' | null>(
    null,
  );
  const { values, errors, changeValues } = form;
  const { pin, placeName } = values;
  const openMap = () => setVisibleSheet('map');
  const closeSheet = () => setVisibleSheet(null);

  return (
    <View style={styles.fields}>
      <SectionHeader title={t('events.form.where')} />
      {pin && (
        <MiniMap
          center={pin}
          zoom={STREET_ZOOM}
          label={t('common.location.map', { name: placeName })}
          padding={MAP_PADDING}
          onPress={openMap}
        >
          <DiscMarker
            variant="event"
            id="venue"
            label={t('events.pin.marker')}
            {...pin}
          />
        </MiniMap>
      )}
      <ButtonPair>
        <Button
          variant="soft"
          size="medium"
          icon={pin ? 'move' : 'locate'}
          label={t(pin ? 'events.form.movePin' : 'events.form.pinHere')}
          onPress={openMap}
        />
        <Button
          variant="soft"
          size="medium"
          icon="search"
          label={t('events.form.searchPlace')}
          onPress={() => setVisibleSheet('search')}
        />
      </ButtonPair>
      {errors.pin !== undefined && <FieldError message={errors.pin} />}
      {pin && (
        <TextField
          label={t('events.form.placeName')}
          value={placeName}
          onChangeText={text => changeValues({ placeName: text })}
          maxGraphemes={LIMITS.maxPlaceNameLength}
          error={errors.placeName}
        />
      )}
      <PinSheet
        isVisible={visibleSheet === 'map'}
        onClose={closeSheet}
        initialPin={pin}
        onConfirm={nextPin => changeValues(movePin(values, nextPin))}
      />
      <PlacePickerSheet
        isVisible={visibleSheet === 'search'}
        onClose={closeSheet}
        onSelect={({ lat, lng, name }) =>
          changeValues({ pin: { lat, lng }, placeName: name })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
