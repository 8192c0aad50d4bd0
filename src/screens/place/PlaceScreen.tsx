import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlace, usePlacePosts } from '../../api/placesApi';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import {
  getAvailableData,
  QueryState,
} from '../../components/common/QueryState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { buildPlaceTarget } from '../../components/place/placeTarget';
import { PostGrid } from '../../components/post/PostGrid';
import type { RootScreenProps } from '../../navigation/routes';
import { useShowOnMap } from '../../navigation/useShowOnMap';
import { spacing } from '../../styles/tokens';
import { PlaceActions } from './components/PlaceActions';
import { PlaceOverview, PlaceSkeleton } from './components/PlaceOverview';

export function PlaceScreen({ route }: RootScreenProps<'Place'>) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  const placeQuery = usePlace(route.params.placeId);
  const postsQuery = usePlacePosts(route.params.placeId);
  const place = getAvailableData(placeQuery);
  const refetch = () =>
    Promise.all([placeQuery.refetch(), postsQuery.refetch()]);

  return (
    <Screen
      header={
        <Header
          trailing={
            place && (
              <IconButton
                icon="map-outline"
                label={t('map.place.showOnMap')}
                onPress={() => showOnMap(buildPlaceTarget(place))}
              />
            )
          }
        />
      }
      footer={place && <PlaceActions place={place} />}
    >
      <QueryState
        query={{ ...placeQuery, refetch }}
        skeleton={<PlaceSkeleton />}
      >
        {loadedPlace => (
          <PostGrid
            query={postsQuery}
            header={<PlaceOverview place={loadedPlace} />}
            onRefresh={placeQuery.refetch}
            emptyState={
              <EmptyState
                isCompact
                icon="images-outline"
                title={t('map.place.emptyTitle')}
                message={t('map.place.emptyMessage')}
                style={styles.emptyState}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyState: { padding: spacing.lg } });
