import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/types';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { useTheme } from '../../../styles/theme';

/** The blurred first frame, behind a notice. */
export function DimmedPoster({ post }: { post: Post }) {
  const { colors } = useTheme();
  return (
    post.thumbhash !== null && (
      <>
        <RemoteImage
          uri={null}
          thumbhash={post.thumbhash}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </>
    )
  );
}
