import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Post } from '../../../api/types';
import { OverlayHeader } from '../../../components/layout/OverlayHeader';
import { Scrim } from '../../../components/media/Scrim';
import { createThemedStyles } from '../../../styles/theme';
import { sizes, spacing } from '../../../styles/tokens';
import { PostHeaderActions } from './PostHeaderActions';

const SCRIM_STOPS = [
  [0, 0.5],
  [1, 0],
] as const;

/** From the top of the screen, the status bar included. */
export function useHeaderHeight(): number {
  return useSafeAreaInsets().top + sizes.touchTarget + 2 * spacing.sm;
}

interface PostHeaderProps {
  post: Post;
  /** False once the details have scrolled up to the header, which then becomes an opaque bar. */
  isOverMedia: boolean;
}

export function PostHeader({ post, isOverMedia }: PostHeaderProps) {
  const styles = useStyles();
  const height = useHeaderHeight();
  const variant = isOverMedia ? 'translucent' : 'floating';
  return (
    <>
      <View
        style={[
          styles.backdrop,
          isOverMedia ? styles.passive : styles.bar,
          { height },
        ]}
      >
        {isOverMedia && <Scrim stops={SCRIM_STOPS} />}
      </View>
      <OverlayHeader
        variant={variant}
        trailing={<PostHeaderActions post={post} variant={variant} />}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  passive: { pointerEvents: 'none' },
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
