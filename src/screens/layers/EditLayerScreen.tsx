import { useTranslation } from 'react-i18next';

import { useLayer } from '../../api/layersApi';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { LayerEditor } from './components/form/LayerEditor';

export function EditLayerScreen({ route }: RootScreenProps<'EditLayer'>) {
  const { t } = useTranslation();
  const layerId = route.params?.layerId;
  const layerQuery = useLayer(layerId);
  const header = (
    <Header
      leading="close"
      title={t(layerId ? 'layers.form.editTitle' : 'layers.form.newTitle')}
    />
  );

  return layerId ? (
    <QueryScreen query={layerQuery} header={header}>
      {layer => <LayerEditor header={header} layer={layer} />}
    </QueryScreen>
  ) : (
    <LayerEditor header={header} />
  );
}
