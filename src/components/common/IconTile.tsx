import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { sizes } from '../../styles/tokens';
import { tones, type Tone } from '../../styles/tones';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = sizes.iconTile,
  isRound = false,
}: IconTileProps) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  const frame = {
    width: size,
    height: size,
    borderRadius: size / (isRound ? 2 : 3),
    backgroundColor: colors[fill],
  };
  return (
    <View style={[styles.tile, frame]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
