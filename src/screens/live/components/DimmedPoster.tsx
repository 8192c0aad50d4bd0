import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/types';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { createThemedStyles } from '../../../styles/theme';

/** The blurred first frame, dark enough for muted text. */
export function DimmedPoster({ post }: { post: Post }) {
  const styles = useStyles();
  return (
    post.thumbhash !== null && (
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <RemoteImage
          uri={null}
          thumbhash={post.thumbhash}
          style={styles.image}
        />
      </View>
    )
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.mediaBackground },
  image: { flex: 1, opacity: 0.28 },
}));
