import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../../styles/theme';
import { radius, sizes, spacing } from '../../styles/tokens';

/** Shimmers `children`, which must be plain `View` elements with explicit sizes. */
export function Skeleton({ children }: { children: ReactElement }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const platform = usePlatform();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <platform.Skeleton
        baseColor={colors.skeleton}
        highlightColor={colors.skeletonHighlight}
      >
        {children}
      </platform.Skeleton>
    </View>
  );
}

export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <View style={styles.stack}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.titleLine} />
              <View style={styles.detailLine} />
            </View>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

/** Full-width covers with two lines beneath each. */
export function CardsSkeleton({
  cardCount = 3,
  coverHeight = 136,
}: {
  cardCount?: number;
  coverHeight?: number;
}) {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  return (
    <Skeleton>
      <View style={styles.stack}>
        {Array.from({ length: cardCount }, (_, index) => (
          <View key={index} style={styles.lines}>
            <View
              style={{ width, height: coverHeight, borderRadius: radius.card }}
            />
            <View style={styles.titleLine} />
            <View style={styles.detailLine} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.tile,
  },
  lines: { gap: spacing.sm },
  titleLine: { width: 170, height: 14, borderRadius: 7 },
  detailLine: { width: 110, height: 10, borderRadius: 5 },
});
