import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Layer } from '../../../../api/layersApi';
import { IconTile } from '../../../../components/common/IconTile';
import { ListRow } from '../../../../components/common/ListRow';

export function ModerationRow({ layer }: { layer: Layer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: layerId, pendingCount: count } = layer;
  return (
    <ListRow
      leading={
        <IconTile
          icon="shield-checkmark-outline"
          tone={count > 0 ? 'action' : 'neutral'}
        />
      }
      title={t('layers.detail.moderate')}
      description={
        count > 0
          ? t('layers.queue.waitingCount', { count })
          : t('layers.detail.nothingWaiting')
      }
      onPress={() => navigation.navigate('LayerModeration', { layerId })}
    />
  );
}
