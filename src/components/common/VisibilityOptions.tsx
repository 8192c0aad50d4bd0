import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visibility } from '../../api/types';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';

const VISIBILITIES = ['public', 'followers', 'private'] as const;

export const visibilityIcons: Record<Visibility, IconName> = {
  public: 'earth-outline',
  followers: 'people-outline',
  private: 'lock-closed-outline',
};

export interface VisibilityOptionsProps {
  value: Visibility;
  /** Says in words who will see the post or event. */
  descriptions: Record<Visibility, string>;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityOptions({
  value,
  descriptions,
  onChange,
}: VisibilityOptionsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.visibility.title')}>
      {VISIBILITIES.map(visibility => (
        <OptionRow
          key={visibility}
          icon={visibilityIcons[visibility]}
          title={t(`common.visibility.${visibility}`)}
          description={descriptions[visibility]}
          isSelected={visibility === value}
          onPress={() => onChange(visibility)}
        />
      ))}
    </View>
  );
}
