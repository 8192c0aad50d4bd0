import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/common/Button';
import {
  Sheet,
  type SheetControlProps,
} from '../../../../components/common/Sheet';
import { getCurrentPosition } from '../../../../location/position';
import { spacing } from '../../../../styles/tokens';
import { moveVenue, type Venue } from '../../eventForm';
import { PinMap } from './PinMap';

interface PinSheetProps extends SheetControlProps {
  initialVenue: Venue | null;
  onConfirm: (venue: Venue) => void;
}

export function PinSheet({
  initialVenue,
  onConfirm,
  ...sheetProps
}: PinSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasList title={t('events.form.choosePin')}>
      <PinPicker
        initialVenue={initialVenue}
        onConfirm={venue => {
          sheetProps.onClose();
          onConfirm(venue);
        }}
      />
    </Sheet>
  );
}

/** Mounts each time that the sheet opens, so it always starts from the form's pin. */
function PinPicker({
  initialVenue,
  onConfirm,
}: Pick<PinSheetProps, 'initialVenue' | 'onConfirm'>) {
  const { t } = useTranslation();
  const [venue, setVenue] = useState(() => {
    const position = getCurrentPosition();
    return initialVenue ?? (position && moveVenue(null, position));
  });

  return (
    <View style={styles.picker}>
      <PinMap pin={venue} onChange={pin => setVenue(moveVenue(venue, pin))} />
      <Button
        label={t('events.pin.confirm')}
        isDisabled={venue === null}
        onPress={() => venue && onConfirm(venue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
});
