import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../../components/common/IconButton';
import { Header } from '../../../../components/layout/Header';
import { OverlayHeader } from '../../../../components/layout/OverlayHeader';
import { createThemedStyles } from '../../../../styles/theme';

interface EventHeaderProps {
  title: string;
  /** True once the map has scrolled away: the buttons then get an opaque bar. */
  isSolid: boolean;
  onOpenMenu: () => void;
}

export function EventHeader({ title, isSolid, onOpenMenu }: EventHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.more')}
      variant={isSolid ? 'plain' : 'floating'}
      onPress={onOpenMenu}
    />
  );
  return isSolid ? (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Header title={title} trailing={menuButton} />
    </View>
  ) : (
    <OverlayHeader variant="floating" trailing={menuButton} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
