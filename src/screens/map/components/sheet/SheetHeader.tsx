import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useCurrentPosition } from '../../../../location/position';
import { createThemedStyles } from '../../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../../styles/tokens';
import type { MapScreenState } from '../../hooks/useMapScreen';
import { ESTIMATED_HEIGHTS } from './detents';
import { formatContentCounts, getSheetTitle } from './sheetText';

const actions = {
  collapsed: { nextDetent: 'cards', name: 'showCards', icon: 'chevron-up' },
  cards: { nextDetent: 'list', name: 'showList', icon: 'chevron-up' },
  list: { nextDetent: 'cards', name: 'showMap', icon: 'chevron-down' },
} as const;

/** The sheet's handle, which is also the button that moves it without a drag. */
export function SheetHeader({ state }: { state: MapScreenState }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const position = useCurrentPosition();
  const { content, contentQuery, pins } = state.view;
  const { nextDetent, name, icon } = actions[state.detent];
  const title = getSheetTitle(state.camera.viewport, state.area, position);
  const counts = content && formatContentCounts(content);
  const detail = isOnline ? counts : pins.length > 0 && t('map.sheet.saved');
  // A chip, a search or a zoom has no other audible result.
  useAnnouncement(
    counts && !contentQuery.isPlaceholderData
      ? t('map.sheet.countsInView', { counts })
      : null,
  );

  return (
    <Touchable
      aria-label={[title, detail, t(`map.sheet.${name}`)]
        .filter(Boolean)
        .join(', ')}
      aria-expanded={state.detent === 'list'}
      onPress={() => state.setDetent(nextDetent)}
      style={styles.header}
    >
      <View style={styles.grabber} />
      <View style={styles.row}>
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="metadata"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.detail}
        >
          {detail}
        </AppText>
        <Icon name={icon} size={16} color="textMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  header: {
    gap: spacing.sm,
    minHeight: ESTIMATED_HEIGHTS.header,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
  detail: { maxWidth: '60%' },
}));
