import { useTranslation } from 'react-i18next';

import { usePlaceFollowToggle, type Place } from '../../../api/placesApi';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { useOpenDirections } from '../../../hooks/useOpenDirections';

export function PlaceActions({ place }: { place: Place }) {
  const { t } = useTranslation();
  const openDirections = useOpenDirections(place, place.name);
  const toggleFollow = usePlaceFollowToggle(place);
  const { isFollowed } = place;

  return (
    <ButtonPair>
      <Button
        variant={isFollowed ? 'soft' : 'filled'}
        icon={isFollowed ? 'checkmark' : 'add'}
        label={t(isFollowed ? 'map.place.following' : 'map.place.follow')}
        onPress={toggleFollow}
      />
      <Button
        variant="soft"
        icon="navigate-outline"
        label={t('map.place.directions')}
        onPress={openDirections}
      />
    </ButtonPair>
  );
}
