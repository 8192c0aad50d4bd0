import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visibility } from '../../api/types';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetControlProps } from './Sheet';

const visibilities = [
  'public',
  'followers',
  'private',
] as const satisfies Visibility[];

export const visibilityIcons: Record<Visibility, IconName> = {
  public: 'earth-outline',
  followers: 'people-outline',
  private: 'lock-closed-outline',
};

interface VisibilitySheetProps extends SheetControlProps {
  value: Visibility;
  /** Says in words who will see the post or event. */
  descriptions: Record<Visibility, string>;
  onChange: (visibility: Visibility) => void;
}

export function VisibilitySheet({
  value,
  descriptions,
  onChange,
  ...sheetProps
}: VisibilitySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('common.visibility.title')}>
      <View role="radiogroup">
        {visibilities.map(visibility => (
          <OptionRow
            key={visibility}
            icon={visibilityIcons[visibility]}
            title={t(`common.visibility.${visibility}`)}
            description={descriptions[visibility]}
            isSelected={visibility === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(visibility);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
