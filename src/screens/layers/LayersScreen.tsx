import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { layerKeys } from '../../api/layersApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useActiveRefresh } from '../../navigation/useActiveRefresh';
import { useBackAction } from '../../navigation/useBackAction';
import { LayerBrowser } from './components/list/LayerBrowser';
import { LayerSearch } from './components/list/LayerSearch';

export function LayersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
  const isLargeText = useIsLargeText();
  const openNewLayer = () => navigation.navigate('EditLayer');
  useActiveRefresh(layerKeys.lists);
  useBackAction(isSearching, () => setIsSearching(false));

  const actions = (
    <>
      <IconButton
        variant="soft"
        icon={isSearching ? 'close' : 'search'}
        label={t(isSearching ? 'layers.list.closeSearch' : 'layers.search')}
        onPress={() => setIsSearching(!isSearching)}
      />
      {/* A labelled button would truncate the title in large text. */}
      {isLargeText ? (
        <IconButton
          variant="soft"
          icon="add"
          label={t('layers.form.newTitle')}
          onPress={openNewLayer}
        />
      ) : (
        <Button
          variant="soft"
          size="medium"
          icon="add"
          label={t('layers.list.new')}
          accessibilityLabel={t('layers.form.newTitle')}
          onPress={openNewLayer}
        />
      )}
    </>
  );

  return (
    <Screen
      edges={['top']}
      header={<TabHeader title={t('layers.title')} trailing={actions} />}
    >
      {isSearching ? (
        <LayerSearch />
      ) : (
        <LayerBrowser onExplore={() => setIsSearching(true)} />
      )}
    </Screen>
  );
}
