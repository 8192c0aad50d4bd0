import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { DotMarker } from '../../../components/map/DotMarker';
import { MiniMap } from '../../../components/map/MiniMap';
import { useShowOnMap } from '../../../navigation/useShowOnMap';
import { ColorSchemeContext, createThemedStyles } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';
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
      {post.caption !== '' && (
        <View style={styles.caption}>
          <AppText
            color="onFill"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {post.caption}
          </AppText>
        </View>
      )}
      <View pointerEvents="box-none" style={styles.sideColumn}>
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

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  details: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  // The edge scrim has faded out at this height, so the caption has its own.
  caption: {
    flexShrink: 1,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  sideColumn: { alignItems: 'flex-end', gap: spacing.sm, marginLeft: 'auto' },
  map: {
    width: MAP_SIZE,
    minHeight: MAP_SIZE,
    marginTop: spacing.xs,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
}));
