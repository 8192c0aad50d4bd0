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
import type { Coordinate } from '../../../../utils/geoTypes';
import { PinMap } from './PinMap';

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

/** Mounts each time that the sheet opens, so it starts from the form's pin or the user's position. */
function PinPicker({ initialPin, onConfirm }: PinPickerProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(() => initialPin ?? getCurrentPosition());
  return (
    <View style={styles.picker}>
      <PinMap pin={pin} onChange={setPin} />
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
