import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayers } from '../../../../api/layersApi';
import { DebouncedSearchField } from '../../../../components/common/DebouncedSearchField';
import { EmptyState } from '../../../../components/common/EmptyState';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { spacing } from '../../../../styles/tokens';
import { LayerList } from './LayerList';

/** Searches every Layer by name and theme. Without a query it lists the most followed. */
export function LayerSearch() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const layersQuery = useLayers(
    { list: 'all', query: query || undefined },
    true,
  );

  return (
    <>
      <DebouncedSearchField
        autoFocus
        label={t('layers.list.searchField')}
        onQueryChange={setQuery}
        style={styles.field}
      />
      <LayerList
        query={layersQuery}
        header={
          query === '' && (
            <SectionHeader title={t('layers.list.mostFollowed')} />
          )
        }
        emptyState={
          <EmptyState
            icon="search"
            title={t('layers.noResults.title')}
            message={t('layers.noResults.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
