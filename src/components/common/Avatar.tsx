import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { useTheme } from '../../styles/theme';
import { sizes } from '../../styles/tokens';
import { tones } from '../../styles/tones';
import { AppText } from './AppText';

const fallbackTones = [
  tones.action,
  tones.event,
  tones.verified,
  tones.warning,
];

interface AvatarUser {
  displayName: string;
  avatarUrl: string | null;
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The name's initial shows until the photo loads, or in its place. */
export function Avatar({ user, size = sizes.iconTile, style }: AvatarProps) {
  const { colors } = useTheme();
  const [initial = ''] = splitGraphemes(user.displayName);
  const { fill, content } =
    fallbackTones[user.displayName.length % fallbackTones.length] ??
    tones.action;
  const frame = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[fill],
  };

  return (
    <View aria-hidden style={[styles.avatar, frame, style]}>
      <AppText
        variant="label"
        color={content}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {user.avatarUrl !== null && (
        <Image
          key={user.avatarUrl}
          source={{ uri: user.avatarUrl }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
