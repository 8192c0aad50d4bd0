import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLayers } from '../../../api/layersApi';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { EmptyState } from '../../../components/common/EmptyState';
import { OptionRow } from '../../../components/common/OptionRow';
import { PagedList } from '../../../components/common/PagedList';
import {
  Sheet,
  type SheetControlProps,
} from '../../../components/common/Sheet';
import { formatPostCount } from '../../../components/layer/layerText';
import { LayerThumbnail } from '../../../components/layer/LayerThumbnail';
import { hasLayerFilter, type LayerFilter } from '../chipFilters';

interface LayerFilterSheetProps extends SheetControlProps {
  value: LayerFilter;
  /** Called on each choice, so that the map behind the sheet follows. */
  onChange: (value: LayerFilter) => void;
}

export function LayerFilterSheet(props: LayerFilterSheetProps) {
  const { t } = useTranslation();
  const { isVisible, onClose, value, onChange } = props;
  return (
    <Sheet
      hasList
      title={t('map.layerFilter.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <ButtonPair>
          {hasLayerFilter(value) && (
            <Button
              variant="soft"
              label={t('common.clear')}
              onPress={() => onChange([])}
            />
          )}
          <Button
            variant={hasLayerFilter(value) ? 'filled' : 'soft'}
            label={t('common.done')}
            onPress={onClose}
          />
        </ButtonPair>
      }
    >
      <LayerOptions {...props} />
    </Sheet>
  );
}

function LayerOptions({ value, onChange, onClose }: LayerFilterSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layersQuery = useLayers({ list: 'followed' });
  const chosenIds = value === 'followed' ? [] : value;

  function toggleLayer(layerId: string) {
    onChange(
      chosenIds.includes(layerId)
        ? chosenIds.filter(id => id !== layerId)
        : [...chosenIds, layerId],
    );
  }

  function browseLayers() {
    onClose();
    navigation.navigate('Tabs', { screen: 'Layers' });
  }

  return (
    <PagedList
      query={layersQuery}
      extraData={value}
      getKey={layer => layer.id}
      header={
        Boolean(layersQuery.data?.length) && (
          <OptionRow
            role="checkbox"
            icon="layers-outline"
            title={t('map.layerFilter.all')}
            description={t('map.layerFilter.allDescription')}
            isSelected={value === 'followed'}
            onPress={() => onChange(value === 'followed' ? [] : 'followed')}
          />
        )
      }
      renderItem={layer => (
        <OptionRow
          role="checkbox"
          leading={<LayerThumbnail layer={layer} />}
          title={layer.name}
          description={formatPostCount(layer.postCount)}
          numberOfLines={1}
          isSelected={chosenIds.includes(layer.id)}
          onPress={() => toggleLayer(layer.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="layers-outline"
          title={t('map.layerFilter.emptyTitle')}
          message={t('map.layerFilter.emptyMessage')}
          action={{ label: t('map.layerFilter.browse'), onPress: browseLayers }}
        />
      }
    />
  );
}
