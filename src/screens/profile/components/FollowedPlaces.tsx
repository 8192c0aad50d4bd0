import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFollowedPlaces } from '../../../api/placesApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { PagedList } from '../../../components/common/PagedList';
import { PlaceRow } from '../../../components/place/PlaceRow';

export function FollowedPlaces() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useFollowedPlaces();
  return (
    <PagedList
      query={query}
      getKey={place => place.id}
      renderItem={place => <PlaceRow place={place} />}
      emptyState={
        <EmptyState
          icon="location-outline"
          title={t('profile.connections.places.title')}
          message={t('profile.connections.places.message')}
          action={{
            label: t('profile.connections.search'),
            onPress: () => navigation.navigate('Search'),
          }}
        />
      }
    />
  );
}
