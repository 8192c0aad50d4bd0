import { View } from 'react-native';

import type { LayerSummary } from '../../../api/layersApi';
import { Icon } from '../../../components/common/Icon';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { layerTypeIcons } from '../../../components/layer/layerText';
import { createThemedStyles } from '../../../styles/theme';

const GAP = 3;

/** The Layer's newest post, large, with the next two stacked beside it. */
export function CoverMosaic({ layer }: { layer: LayerSummary }) {
  const styles = useStyles();
  const [mainCover, ...sideCovers] = layer.covers;
  if (!mainCover) {
    return (
      <View style={[styles.mosaic, styles.empty]}>
        <Icon name={layerTypeIcons[layer.type]} size={36} color="actionText" />
      </View>
    );
  }

  return (
    <View style={styles.mosaic}>
      <RemoteImage
        uri={mainCover.thumbUrl}
        thumbhash={mainCover.thumbhash}
        style={styles.mainCover}
      />
      {sideCovers.length > 0 && (
        <View style={styles.side}>
          {sideCovers.map(({ thumbUrl, thumbhash }, index) => (
            <RemoteImage
              key={index}
              uri={thumbUrl}
              thumbhash={thumbhash}
              style={styles.sideCover}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  mosaic: {
    flexDirection: 'row',
    gap: GAP,
    height: 136,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.actionSurface,
  },
  mainCover: { flex: 2 },
  side: { flex: 1, gap: GAP },
  sideCover: { flex: 1 },
}));
