import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { tones, type Tone } from '../../styles/tones';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface MediaMarkProps {
  icon?: IconName;
  text?: string | null;
  tone?: Tone;
}

/** A small mark on a thumbnail. The tile's accessible name says the same in words. */
export function MediaMark({
  icon,
  text,
  tone = 'translucent',
}: MediaMarkProps) {
  const { colors } = useTheme();
  const { fill, content } = tones[tone];
  return (
    <View
      style={[
        styles.mark,
        Boolean(text) && styles.textMark,
        { backgroundColor: colors[fill] },
      ]}
    >
      {icon && <Icon name={icon} size={11} color={content} />}
      {Boolean(text) && (
        <AppText
          variant="micro"
          color={content}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 20,
    height: 20,
    borderRadius: radius.round,
  },
  textMark: { paddingHorizontal: 6 },
});
