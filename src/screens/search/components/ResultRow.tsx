import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { UserRow } from '../../../components/common/UserRow';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { buildPlaceTarget } from '../../../components/place/placeTarget';
import { useShowOnMap } from '../../../navigation/useShowOnMap';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { isPerson, type SearchResult } from '../searchResult';

interface ResultRowProps {
  result: SearchResult;
  /** Replaces a place's button for its own screen. */
  trailing?: ReactNode;
}

/** A person opens their profile, and a place moves the map. Either becomes a recent search. */
export function ResultRow({ result, trailing }: ResultRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { addRecentSearch } = useRecentSearches();

  if (isPerson(result)) {
    return (
      <UserRow
        user={result}
        trailing={trailing}
        onPress={() => {
          addRecentSearch(result);
          navigation.navigate('UserProfile', { handle: result.handle });
        }}
      />
    );
  }

  const placeButton = (
    <IconButton
      icon="information-circle-outline"
      color="textMuted"
      label={t('map.viewPlaceNamed', { name: result.name })}
      onPress={() => {
        addRecentSearch(result);
        navigation.navigate('Place', { placeId: result.id });
      }}
    />
  );
  return (
    <PlaceRow
      place={result}
      trailing={trailing ?? placeButton}
      onPress={() => {
        addRecentSearch(result);
        showOnMap(buildPlaceTarget(result));
      }}
    />
  );
}
