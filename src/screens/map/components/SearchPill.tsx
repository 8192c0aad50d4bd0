import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { NotificationBell } from '../../../notifications/NotificationBell';
import { createThemedStyles } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';
import { joinMetadata } from '../../../utils/text';

const BAR_HEIGHT = 48;

interface SearchPillProps {
  /** The searched place that the map is showing. */
  placeName: string | undefined;
  onClearPlace: () => void;
}

export function SearchPill({ placeName, onClearPlace }: SearchPillProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <View style={styles.pill}>
        <Touchable
          aria-label={joinMetadata(t('map.search.field'), placeName)}
          onPress={() => navigation.navigate('Search')}
          style={styles.button}
        >
          <Icon name="search" />
          <AppText
            variant={placeName ? 'button' : 'body'}
            color={placeName ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.text}
          >
            {placeName ?? t('map.search.field')}
          </AppText>
        </Touchable>
        {placeName !== undefined && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('map.clearPlace', { name: placeName })}
            onPress={onClearPlace}
          />
        )}
      </View>
      <NotificationBell size={BAR_HEIGHT} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  pill: {
    ...shadow,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    height: BAR_HEIGHT,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
}));
