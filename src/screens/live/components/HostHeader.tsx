import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Touchable } from '../../../components/common/Touchable';
import { createThemedStyles } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';
import { CloseButton } from './CloseButton';

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

interface HostHeaderProps {
  post: Post;
  badges: ReactNode;
}

export function HostHeader({ post, badges }: HostHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { author, placeName } = post;
  const name = `@${author.handle}`;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={name}
        onPress={() =>
          navigation.navigate('UserProfile', { handle: author.handle })
        }
        style={styles.host}
      >
        <Avatar user={author} size={38} style={styles.avatar} />
        <View style={styles.names}>
          <AppText variant="label" color="onFill" {...TEXT_PROPS}>
            {name}
          </AppText>
          {placeName !== null && (
            <AppText variant="metadata" color="onFill" {...TEXT_PROPS}>
              {placeName}
            </AppText>
          )}
        </View>
      </Touchable>
      {badges}
      <CloseButton />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  host: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  avatar: { borderWidth: 2, borderColor: colors.onFill },
  names: { flexShrink: 1 },
}));
