import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueueItem } from '../../../../api/layerQueueApi';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import {
  Touchable,
  type TouchableProps,
} from '../../../../components/common/Touchable';
import { PostThumbnail } from '../../../../components/post/PostThumbnail';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { createThemedStyles } from '../../../../styles/theme';
import { formatSubmission, getQueueItemTitle } from './queueText';

const THUMBNAIL_SIZE = 72;

interface QueueRowProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled'
> {
  item: QueueItem;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  /** Sits outside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
}

export function QueueRow({
  item,
  isSelected,
  trailing,
  ...pressProps
}: QueueRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = getQueueItemTitle(item);
  const submission = formatSubmission(item);
  const isCheckbox = isSelected !== undefined;

  return (
    <View style={styles.row}>
      <Touchable
        {...pressProps}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${title}, ${submission}`}
        style={[styles.content, isLargeText && styles.fullWidth]}
      >
        {item.post ? (
          <PostThumbnail post={item.post} style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.redacted]}>
            <Icon name="eye-off-outline" size={24} color="textMuted" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="metadata" numberOfLines={2}>
            {submission}
          </AppText>
        </View>
        {isCheckbox && (
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            color={isSelected ? 'action' : 'textMuted'}
          />
        )}
      </Touchable>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  trailing: { flexDirection: 'row', gap: spacing.sm },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  fullWidth: { flexBasis: '100%' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.control,
  },
  redacted: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: 2 },
}));
