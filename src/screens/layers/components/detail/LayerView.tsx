import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayerPosts, type Layer } from '../../../../api/layersApi';
import { Button } from '../../../../components/common/Button';
import { ButtonPair } from '../../../../components/common/ButtonPair';
import { EmptyState } from '../../../../components/common/EmptyState';
import { OfflineBar } from '../../../../components/common/OfflineBar';
import { Header } from '../../../../components/layout/Header';
import { Screen } from '../../../../components/layout/Screen';
import { PostsMap } from '../../../../components/map/PostsMap';
import { PostGrid } from '../../../../components/post/PostGrid';
import { useOpenCreate } from '../../../../navigation/useOpenCreate';
import { convertBboxToBounds } from '../../boundary';
import { RegionShape } from '../boundary/RegionShape';
import { LayerHeaderActions } from './LayerHeaderActions';
import { LayerOverview } from './LayerOverview';

interface LayerViewProps {
  layer: Layer;
  onRefresh: () => Promise<unknown>;
}

export function LayerView({ layer, onRefresh }: LayerViewProps) {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const postsQuery = useLayerPosts(layer.id);
  const [isMapVisible, setIsMapVisible] = useState(false);

  const emptyState = (
    <EmptyState
      isCompact={!isMapVisible}
      icon="images-outline"
      title={t('layers.detail.empty.title')}
      message={t(`layers.detail.empty.${layer.type}`)}
    />
  );
  const footer = (
    <ButtonPair>
      <Button
        variant="soft"
        icon={isMapVisible ? 'grid-outline' : 'map-outline'}
        label={t(
          isMapVisible ? 'layers.detail.showList' : 'layers.detail.showMap',
        )}
        onPress={() => setIsMapVisible(!isMapVisible)}
      />
      <Button
        icon="add"
        label={t('layers.detail.post')}
        onPress={() => openCreate({ layerId: layer.id })}
      />
    </ButtonPair>
  );

  return (
    <Screen
      header={
        <Header
          title={isMapVisible ? layer.name : undefined}
          trailing={<LayerHeaderActions layer={layer} />}
        />
      }
      footer={footer}
    >
      <OfflineBar />
      {isMapVisible ? (
        <PostsMap
          filters={{ layerIds: layer.id }}
          bounds={convertBboxToBounds(layer.bbox)}
          emptyState={emptyState}
          style={styles.map}
        >
          {layer.boundary && <RegionShape boundary={layer.boundary} />}
        </PostsMap>
      ) : (
        <PostGrid
          query={postsQuery}
          header={
            <LayerOverview
              layer={layer}
              onShowMap={() => setIsMapVisible(true)}
            />
          }
          emptyState={emptyState}
          onRefresh={onRefresh}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
