import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlaceFollowToggle, type Place } from '../../../api/placesApi';
import { Button } from '../../../components/common/Button';
import { showErrorToast } from '../../../components/common/toast';
import { usePlatform } from '../../../platform/PlatformContext';
import { spacing } from '../../../styles/tokens';

export function PlaceActions({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const toggleFollow = usePlaceFollowToggle(place);
  const { isFollowed, lat, lng, name } = place;

  function openDirections() {
    links.openDirections({ lat, lng, name }).catch(showErrorToast);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant={isFollowed ? 'soft' : 'filled'}
        icon={isFollowed ? 'checkmark' : 'add'}
        label={t(isFollowed ? 'map.place.following' : 'map.place.follow')}
        onPress={toggleFollow}
        style={styles.button}
      />
      <Button
        variant="soft"
        icon="navigate-outline"
        label={t('map.place.directions')}
        onPress={openDirections}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 132 },
});
