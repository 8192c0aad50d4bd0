import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DebouncedSearchField } from '../../components/common/DebouncedSearchField';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { SearchResults } from './components/SearchResults';
import { SearchSuggestions } from './components/SearchSuggestions';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen
      avoidsKeyboard
      header={
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <DebouncedSearchField
            autoFocus
            label={t('map.search.field')}
            onQueryChange={setQuery}
            style={styles.field}
          />
        </View>
      }
    >
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {query === '' || query === '@' ? (
          <SearchSuggestions />
        ) : (
          <SearchResults query={query} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.screen,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  content: { paddingHorizontal: spacing.screen },
});
