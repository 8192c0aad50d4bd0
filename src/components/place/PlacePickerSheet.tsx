import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { usePlaceSearch, type PlaceSummary } from '../../api/placesApi';
import { spacing } from '../../styles/tokens';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { RowsSkeleton } from '../common/Skeleton';
import { PlaceRow } from './PlaceRow';

interface PlacePickerProps {
  onSelect: (place: PlaceSummary) => void;
}

interface PlacePickerSheetProps extends SheetControlProps, PlacePickerProps {
  title?: string;
}

/** Searches the places by name. It closes itself after `onSelect`. */
export function PlacePickerSheet({
  title,
  onSelect,
  ...sheetProps
}: PlacePickerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} hasList title={title ?? t('map.picker.title')}>
      <PlacePicker
        onSelect={place => {
          onSelect(place);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

function PlacePicker({ onSelect }: PlacePickerProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const placesQuery = usePlaceSearch(query);

  function renderPlaces(places: PlaceSummary[]) {
    if (places.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('map.search.noResultsTitle', { query })}
          message={t('map.search.noResultsMessage')}
        />
      );
    }
    return places.map(place => (
      <PlaceRow key={place.id} place={place} onPress={() => onSelect(place)} />
    ));
  }

  return (
    <>
      <DebouncedSearchField
        autoFocus
        label={t('map.picker.field')}
        onQueryChange={setQuery}
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {query === '' ? (
          <EmptyState
            icon="location-outline"
            tone="neutral"
            title={t('map.picker.promptTitle')}
            message={t('map.picker.promptMessage')}
          />
        ) : (
          <QueryState query={placesQuery} skeleton={<RowsSkeleton />}>
            {renderPlaces}
          </QueryState>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen },
  results: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
