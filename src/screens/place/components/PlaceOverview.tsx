import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Place } from '../../../api/placesApi';
import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Skeleton } from '../../../components/common/Skeleton';
import { DiscMarker } from '../../../components/map/DiscMarker';
import { PostsMap } from '../../../components/map/PostsMap';
import { UserLocationMarker } from '../../../components/map/UserLocationMarker';
import { getPlaceDescription } from '../../../components/place/placeText';
import { PostGridSkeleton } from '../../../components/post/PostGrid';
import { useDistanceText } from '../../../location/position';
import { radius, spacing } from '../../../styles/tokens';

const MAP_HEIGHT = 240;

export function PlaceOverview({ place }: { place: Place }) {
  const { t } = useTranslation();
  const distance = useDistanceText(place);
  const { id, name, lat, lng, postCount, isPostCountCapped } = place;
  const countText = isPostCountCapped
    ? t('map.place.cappedPostCount', { count: postCount })
    : t('map.place.postCount', { count: postCount });

  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <AppText color="textMuted">{getPlaceDescription(place)}</AppText>
      {distance !== null && (
        <AppText variant="metadata">
          {t('common.location.away', { distance })}
        </AppText>
      )}
      <PostsMap
        filters={{ placeId: id }}
        bounds={place.bounds}
        style={styles.map}
      >
        <UserLocationMarker />
        {postCount === 0 && (
          <DiscMarker
            id={id}
            variant="place"
            lat={lat}
            lng={lng}
            label={t('map.pin.place', { name })}
          />
        )}
      </PostsMap>
      {postCount > 0 && (
        <SectionHeader title={t('map.place.posts')} detail={countText} />
      )}
    </View>
  );
}

export function PlaceSkeleton() {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <View>
          <View style={styles.titleLine} />
          <View style={styles.detailLine} />
          <View style={[styles.map, { width }]} />
        </View>
      </Skeleton>
      <PostGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.xs, paddingBottom: spacing.xs },
  map: {
    height: MAP_HEIGHT,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radius.card,
  },
  titleLine: {
    width: 200,
    height: 28,
    marginTop: spacing.xs,
    borderRadius: 10,
  },
  detailLine: {
    width: 240,
    height: 14,
    marginVertical: spacing.md,
    borderRadius: 7,
  },
  skeleton: {
    flex: 1,
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: spacing.screen,
  },
});
