import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { TabButton } from '../components/common/TabButton';
import { Touchable } from '../components/common/Touchable';
import { useLocationPermission } from '../location/useLocationPermission';
import { createThemedStyles } from '../styles/theme';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../styles/tokens';
import type { TabParamList } from './routes';
import { useOpenCreate } from './useOpenCreate';

/** The iOS inset has spare room above the home indicator. Android's buttons fill theirs. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

type TabName = keyof TabParamList;

const TAB_NAMES: TabName[] = ['Map', 'Layers', 'Events', 'Profile'];

const tabIcons: Record<TabName, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Layers: { active: 'layers', inactive: 'layers-outline' },
  Events: { active: 'calendar', inactive: 'calendar-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

interface TabBarProps {
  activeName: string | undefined;
  onSelect: (name: TabName) => void;
}

export function TabBar({ activeName, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function renderTab(name: TabName) {
    const isActive = name === activeName;
    const color = isActive ? 'text' : 'textMuted';
    const label = t(`common.tabs.${name}`);
    return (
      <TabButton
        key={name}
        label={label}
        index={TAB_NAMES.indexOf(name)}
        tabCount={TAB_NAMES.length}
        isSelected={isActive}
        onPress={() => onSelect(name)}
        style={styles.slot}
      >
        <View
          collapsable={false}
          style={[styles.iconPill, isActive && styles.activeIconPill]}
        >
          <Icon
            name={tabIcons[name][isActive ? 'active' : 'inactive']}
            size={22}
            color={color}
          />
        </View>
        <AppText
          variant="micro"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={!isActive && styles.inactiveLabel}
        >
          {label}
        </AppText>
      </TabButton>
    );
  }

  return (
    <View
      role="tablist"
      collapsable={false}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.sm) },
      ]}
    >
      {TAB_NAMES.slice(0, 2).map(renderTab)}
      <CreateButton />
      {TAB_NAMES.slice(2).map(renderTab)}
    </View>
  );
}

/** Without location it looks disabled, and a press explains why instead of opening Create. */
function CreateButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDenied } = useLocationPermission();
  const openCreate = useOpenCreate();
  return (
    <Touchable
      aria-label={t(
        isDenied ? 'common.tabs.createNeedsLocation' : 'common.tabs.create',
      )}
      onPress={() => openCreate()}
      style={styles.slot}
    >
      <View style={[styles.createDisc, isDenied && styles.disabledDisc]}>
        <Icon
          name="add"
          size={28}
          color={isDenied ? 'textMuted' : 'onAction'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, fonts, radius }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
  },
  iconPill: {
    width: 46,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  activeIconPill: { backgroundColor: colors.surface },
  inactiveLabel: { fontFamily: fonts.medium },
  createDisc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
  disabledDisc: { backgroundColor: colors.border },
}));
