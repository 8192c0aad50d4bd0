import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  /** Replaces the icon tile, such as with an avatar or thumbnail. */
  leading?: ReactNode;
  isDestructive?: boolean;
  /** Truncates the title and description, for text that users wrote. */
  numberOfLines?: number;
}

/** The tile and text that every kind of row shares. */
export function RowContent({
  title,
  description,
  icon,
  leading,
  isDestructive = false,
  numberOfLines,
}: RowContentProps) {
  return (
    <View style={styles.content}>
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
        ))}
      <View style={styles.text}>
        <AppText
          variant="label"
          color={isDestructive ? 'dangerText' : 'text'}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="metadata" numberOfLines={numberOfLines}>
            {description}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function getRowLabel({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: 1 },
});
