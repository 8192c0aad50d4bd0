import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { createThemedStyles } from '../../../styles/theme';
import type { PlaceTarget } from '../hooks/useMapArea';

const BUTTON_SIZE = 48;

interface MapButtonsProps {
  place: PlaceTarget | null;
  onRecenter: () => void;
}

/** Keeps to the trailing edge, clear of the map's attribution. */
export function MapButtons({ place, onRecenter }: MapButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const placeId = place?.placeId;
  return (
    <View style={styles.row}>
      {placeId !== undefined && (
        <Button
          variant="soft"
          size="medium"
          icon="location-outline"
          label={t('map.viewPlace')}
          onPress={() => navigation.navigate('Place', { placeId })}
          style={styles.placeButton}
        />
      )}
      <IconButton
        icon="navigate-outline"
        variant="floating"
        size={BUTTON_SIZE}
        label={t('map.recenter')}
        onPress={onRecenter}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  placeButton: {
    ...shadow,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
