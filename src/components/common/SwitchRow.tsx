import { Switch } from 'react-native';

import { useTheme } from '../../styles/theme';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...content
}: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          aria-label={content.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.action }}
          thumbColor={colors.onFill}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
