import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { pinShadow } from '../../styles/tokens';
import { formatCount } from '../../utils/formatCount';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export const pinSizes = { disc: 42, thumbnail: 48, selected: 64 } as const;

/** Room for the badges and the shadow, which a marker would otherwise clip. */
const MARGIN = 12;
const RIM_WIDTH = 3;
const TAIL_SIDE = 12;
const TAIL_HEIGHT = 6;

/** The marker frame of a pin of `size`, anchored at the tip of its tail. */
export function getPinFrame(size: number) {
  const side = size + 2 * MARGIN;
  return {
    size: { width: side, height: side },
    anchor: { x: 0.5, y: (MARGIN + size + TAIL_HEIGHT) / side },
  };
}

export interface PinProps {
  size: number;
  /** Makes the pin a disc of this colour. Without it the pin is a rounded thumbnail. */
  discColor?: ColorName;
  /** A badge shows it when it is above 1. */
  count?: number;
  isPick?: boolean;
  isLive?: boolean;
  isSelected?: boolean;
  /** An image that fills the pin, or an icon. */
  children: ReactNode;
}

export function Pin({
  size,
  discColor,
  count = 1,
  isPick = false,
  isLive = false,
  isSelected = false,
  children,
}: PinProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const restingRimColor = isLive ? colors.live : colors.pinRim;
  const rim = { backgroundColor: isSelected ? colors.accent : restingRimColor };
  const borderRadius = size / (discColor ? 2 : 3);
  const content = {
    borderRadius: borderRadius - RIM_WIDTH,
    backgroundColor: colors[discColor ?? 'surface'],
  };

  return (
    <View style={[styles.frame, getPinFrame(size).size]}>
      <View
        style={[styles.body, rim, { width: size, height: size, borderRadius }]}
      >
        <View style={[styles.tail, rim, { left: (size - TAIL_SIDE) / 2 }]} />
        <View style={[styles.content, content]}>{children}</View>
      </View>
      {isPick && (
        <View
          style={[
            styles.badge,
            styles.pickBadge,
            count > 1 ? styles.leadingCorner : styles.trailingCorner,
          ]}
        >
          <Icon name="star" size={11} color="onPick" />
        </View>
      )}
      {isLive && (
        <View style={[styles.badge, styles.liveBadge]}>
          <AppText
            variant="micro"
            color="onFill"
            allowFontScaling={false}
            style={styles.liveText}
          >
            {t('common.post.liveTag')}
          </AppText>
        </View>
      )}
      {count > 1 && (
        <View
          style={[
            styles.badge,
            styles.countBadge,
            isLive ? styles.bottomCorner : styles.trailingCorner,
          ]}
        >
          <AppText variant="micro" color="onFill" allowFontScaling={false}>
            {formatCount(count)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  frame: { alignItems: 'center', padding: MARGIN },
  body: { ...pinShadow, padding: RIM_WIDTH },
  tail: {
    position: 'absolute',
    bottom: -4,
    width: TAIL_SIDE,
    height: TAIL_SIDE,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    minWidth: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.pinRim,
    borderRadius: radius.round,
  },
  leadingCorner: { top: 3, left: 3 },
  trailingCorner: { top: 3, right: 3 },
  bottomCorner: { bottom: 6, right: 3 },
  pickBadge: { backgroundColor: colors.pick },
  countBadge: { paddingHorizontal: 4, backgroundColor: colors.countBadge },
  liveBadge: {
    top: 2,
    height: 18,
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderRadius: 7,
    backgroundColor: colors.live,
  },
  liveText: { fontSize: 9.5, letterSpacing: 0.3 },
}));
