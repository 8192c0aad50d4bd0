import { StyleSheet } from 'react-native';

import type { LayerSummary } from '../../api/layersApi';
import { sizes } from '../../styles/tokens';
import { IconTile } from '../common/IconTile';
import { RemoteImage } from '../common/RemoteImage';
import { layerTypeIcons } from './layerText';

/** The Layer's newest cover, in the size of a row's icon tile. */
export function LayerThumbnail({ layer }: { layer: LayerSummary }) {
  const [cover] = layer.covers;
  return cover ? (
    <RemoteImage
      uri={cover.thumbUrl}
      thumbhash={cover.thumbhash}
      style={styles.image}
    />
  ) : (
    <IconTile icon={layerTypeIcons[layer.type]} />
  );
}

const styles = StyleSheet.create({
  image: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: sizes.iconTile / 3,
  },
});
