import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../styles/theme';

interface CardProps extends ViewProps {
  /** `floating` sits on the map. */
  variant?: 'soft' | 'outline' | 'floating';
}

export function Card({ variant = 'soft', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card },
  soft: { backgroundColor: colors.surface },
  outline: { borderWidth: 1, borderColor: colors.border },
  floating: {
    ...shadow,
    borderRadius: radius.floatingCard,
    backgroundColor: colors.background,
  },
}));
