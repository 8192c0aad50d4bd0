import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/common/EmptyState';

export type LayerListName = 'nearby' | 'followed' | 'mine';

interface NoLayersProps {
  listName: LayerListName;
  theme: string | undefined;
  onClearTheme: () => void;
  onExplore: () => void;
}

export function NoLayers({
  listName,
  theme,
  onClearTheme,
  onExplore,
}: NoLayersProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (theme) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title={t('layers.list.empty.theme.title', { theme })}
        message={t('layers.list.empty.theme.message')}
        action={{ label: t('layers.theme.showAll'), onPress: onClearTheme }}
      />
    );
  }
  return (
    <EmptyState
      icon="layers-outline"
      title={t(`layers.list.empty.${listName}.title`)}
      message={t(`layers.list.empty.${listName}.message`)}
      action={
        listName === 'followed'
          ? { label: t('layers.list.explore'), onPress: onExplore }
          : {
              icon: 'add',
              label: t('layers.list.create'),
              onPress: () => navigation.navigate('EditLayer'),
            }
      }
    />
  );
}
