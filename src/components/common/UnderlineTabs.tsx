import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { TabButton } from './TabButton';

interface UnderlineTabsProps<Value extends string> {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
  style,
}: UnderlineTabsProps<Value>) {
  const styles = useStyles();
  // Tabs share the row equally, and wrap when large text widens them.
  const minWidth = `${Math.floor(100 / options.length)}%` as const;
  return (
    <View role="tablist" collapsable={false} style={[styles.tabs, style]}>
      {options.map(({ value: optionValue, label, badgeCount = 0 }, index) => {
        const isSelected = optionValue === value;
        return (
          <TabButton
            key={optionValue}
            label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            index={index}
            tabCount={options.length}
            isSelected={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.tab, { minWidth }, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              style={styles.label}
            >
              {label}
            </AppText>
            {badgeCount > 0 && <CountBadge count={badgeCount} />}
          </TabButton>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.text },
  label: { flexShrink: 1 },
}));
