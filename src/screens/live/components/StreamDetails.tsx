import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { DotMarker } from '../../../components/map/DotMarker';
import { MiniMap } from '../../../components/map/MiniMap';
import { useShowOnMap } from '../../../navigation/useShowOnMap';
import { ColorSchemeContext, createThemedStyles } from '../../../styles/theme';
import { StreamMenu } from './StreamMenu';

const MAP_SIZE = 96;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The caption, the mini-map and the menu, under the header. */
export function StreamDetails({ post }: { post: Post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showOnMap = useShowOnMap();
  const { id: postId, lat, lng } = post;
  return (
    <View pointerEvents="box-none" style={styles.details}>
      <AppText color="onFill" numberOfLines={3} style={styles.caption}>
        {post.caption}
      </AppText>
      <View pointerEvents="box-none" style={styles.rail}>
        {/* A dark map would vanish against the scrim. */}
        <ColorSchemeContext value="light">
          <MiniMap
            center={post}
            label={t('live.showOnMap')}
            padding={NO_PADDING}
            onPress={() => showOnMap({ type: 'post', postId, lat, lng })}
            style={styles.map}
          >
            <DotMarker
              lat={lat}
              lng={lng}
              label={t('common.post.live')}
              color="live"
            />
          </MiniMap>
        </ColorSchemeContext>
        <StreamMenu post={post} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  details: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  caption: { flex: 1 },
  rail: { alignItems: 'flex-end', gap: spacing.sm },
  map: {
    width: MAP_SIZE,
    minHeight: MAP_SIZE,
    marginTop: spacing.xs,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
}));
