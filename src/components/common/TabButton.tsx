import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Touchable, type TouchableProps } from './Touchable';

interface TabButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'style' | 'children'
> {
  label: string;
  index: number;
  tabCount: number;
  isSelected: boolean;
}

/**
 * One tab of a tab list. React Native gives `role="tab"` no trait on iOS, so there it is a button
 * whose name states its role and position, as in React Navigation's own tab bar.
 */
export function TabButton({
  label,
  index,
  tabCount,
  isSelected,
  ...touchableProps
}: TabButtonProps) {
  const { t } = useTranslation();
  const isIos = Platform.OS === 'ios';
  return (
    <Touchable
      {...touchableProps}
      role={isIos ? 'button' : 'tab'}
      aria-label={
        isIos
          ? t('common.tabPosition', { label, position: index + 1, tabCount })
          : label
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
    />
  );
}
