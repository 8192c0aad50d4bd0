import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { layerKeys } from '../../api/layersApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useActiveRefresh } from '../../navigation/useActiveRefresh';
import { useBackAction } from '../../navigation/useBackAction';
import { LayerBrowser } from './components/list/LayerBrowser';
import { LayerSearch } from './components/list/LayerSearch';

export function LayersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSearching, setIsSearching] = useState(false);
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
      <Button
        variant="soft"
        size="medium"
        icon="add"
        label={t('layers.list.new')}
        accessibilityLabel={t('layers.form.newTitle')}
        onPress={() => navigation.navigate('EditLayer')}
      />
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
