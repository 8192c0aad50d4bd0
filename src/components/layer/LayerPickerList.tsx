import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useLayers,
  type LayerSubmission,
  type LayerSummary,
} from '../../api/layersApi';
import { spacing } from '../../styles/tokens';
import type { Coordinate } from '../../utils/geoTypes';
import { DebouncedSearchField } from '../common/DebouncedSearchField';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { LayerOption } from './LayerOption';

interface LayerPickerListProps {
  /** Where the post was made. Each regional Layer says whether it contains this point. */
  coordinate: Coordinate | null;
  selectedId: string | null | undefined;
  onSelect: (layer: LayerSummary) => void;
  /** The post's earlier submissions, whose Layers cannot be chosen again. */
  submissions?: LayerSubmission[];
  /** Scrolls with the list, above its search field. */
  header?: ReactNode;
}

/** Suggests nearby, followed and own Layers, and searches all of them. It fills a `hasList` sheet. */
export function LayerPickerList({
  coordinate,
  selectedId,
  onSelect,
  submissions,
  header,
}: LayerPickerListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const origin = { lat: coordinate?.lat, lng: coordinate?.lng };
  const layersQuery = useLayers(
    query
      ? { ...origin, list: 'all', query }
      : { ...origin, list: 'suggested' },
    true,
  );
  const emptyStateKey = query ? 'noResults' : 'picker.empty';

  return (
    <PagedList
      query={layersQuery}
      getKey={layer => layer.id}
      header={
        <>
          {header}
          <View style={styles.search}>
            <DebouncedSearchField
              label={t('layers.search')}
              onQueryChange={setQuery}
            />
          </View>
        </>
      }
      renderItem={layer => (
        <LayerOption
          layer={layer}
          submission={submissions?.find(({ layerId }) => layerId === layer.id)}
          isSelected={layer.id === selectedId}
          onSelect={onSelect}
        />
      )}
      emptyState={
        <EmptyState
          icon={query ? 'search' : 'layers-outline'}
          title={t(`layers.${emptyStateKey}.title`)}
          message={t(`layers.${emptyStateKey}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
