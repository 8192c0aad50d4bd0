import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../../components/common/FieldError';
import { ListRow } from '../../../../components/common/ListRow';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { TextField } from '../../../../components/common/TextField';
import { DiscMarker } from '../../../../components/map/DiscMarker';
import { MiniMap } from '../../../../components/map/MiniMap';
import { LIMITS } from '../../../../config/limits';
import { spacing } from '../../../../styles/tokens';
import type { EventForm } from '../../hooks/useEventForm';
import { PinSheet } from './PinSheet';

/** Leaves room for the pin, which stands above its coordinate. */
const MAP_PADDING = { top: 40, right: 0, bottom: 0, left: 0 };

export function VenueFields({ form }: { form: EventForm }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { values, errors, changeValues } = form;
  const { pin, placeName } = values;
  const openSheet = () => setIsSheetVisible(true);

  return (
    <View style={styles.fields}>
      <SectionHeader
        title={t('events.form.where')}
        action={
          pin
            ? { label: t('events.form.movePin'), onPress: openSheet }
            : undefined
        }
      />
      {pin ? (
        <>
          <MiniMap
            center={pin}
            zoom={15.5}
            label={t('common.location.map', { name: placeName })}
            padding={MAP_PADDING}
            onPress={openSheet}
          >
            <DiscMarker
              variant="event"
              id="venue"
              label={t('events.pin.marker')}
              {...pin}
            />
          </MiniMap>
          <TextField
            label={t('events.form.placeName')}
            value={placeName}
            onChangeText={text => changeValues({ placeName: text })}
            maxGraphemes={LIMITS.maxPlaceNameLength}
            error={errors.placeName}
          />
        </>
      ) : (
        <ListRow
          icon="location-outline"
          title={t('events.form.choosePin')}
          description={t('events.form.choosePinHint')}
          onPress={openSheet}
        />
      )}
      {errors.pin !== undefined && <FieldError message={errors.pin} />}
      <PinSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        initialVenue={pin && { ...pin, name: placeName }}
        onConfirm={({ name, ...coordinate }) =>
          changeValues({ pin: coordinate, placeName: name })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm } });
