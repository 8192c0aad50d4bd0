import { useNavigation } from '@react-navigation/native';

import type { PlaceSummary } from '../../api/placesApi';
import { ListRow, type ListRowProps } from '../common/ListRow';
import { getPlaceDescription, placeKindIcons } from './placeText';

interface PlaceRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  place: PlaceSummary;
}

/** Opens the Place screen unless `onPress` is given. */
export function PlaceRow({ place, onPress, trailing }: PlaceRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={placeKindIcons[place.kind]}
      title={place.name}
      description={getPlaceDescription(place)}
      numberOfLines={1}
      hasChevron={false}
      trailing={trailing}
      onPress={
        onPress ?? (() => navigation.navigate('Place', { placeId: place.id }))
      }
    />
  );
}
