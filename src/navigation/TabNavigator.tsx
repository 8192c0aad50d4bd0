import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrashBoundary } from '../components/layout/CrashBoundary';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

type TabState = TabNavigationState<ParamListBase>;
type TabEvents = { tabPress: { data: undefined; canPreventDefault: true } };
type TabNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabState,
  object,
  TabEvents,
  unknown
>;

/** Mounts each tab on its first visit and keeps it. `useIsFocused` and `useScrollToTop` work inside. */
function TabNavigator(props: TabNavigatorProps) {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabState,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    TabEvents
  >(TabRouter, props);
  const [visitedIndexes, setVisitedIndexes] = useState([state.index]);
  if (!visitedIndexes.includes(state.index)) {
    setVisitedIndexes([...visitedIndexes, state.index]);
  }

  function selectTab(name: keyof TabParamList) {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return render(
    <>
      <View style={styles.fill}>
        {state.routes.map(({ key }, index) => (
          // A hidden tab keeps its layout, so its lists and map keep their position.
          <View
            key={key}
            aria-hidden={index !== state.index}
            collapsable={false}
            style={[
              StyleSheet.absoluteFill,
              index === state.index ? styles.activeTab : styles.hiddenTab,
            ]}
          >
            <CrashBoundary>
              {visitedIndexes.includes(index) && descriptors[key]?.render()}
            </CrashBoundary>
          </View>
        ))}
      </View>
      <TabBar activeName={state.routeNames[state.index]} onSelect={selectTab} />
    </>,
  );
}

export const Tab = createNavigatorFactory(TabNavigator)() as TypedNavigator<{
  ParamList: TabParamList;
  NavigatorID: undefined;
  State: TabNavigationState<TabParamList>;
  ScreenOptions: object;
  EventMap: TabEvents;
  NavigationList: {
    [Name in keyof TabParamList]: NavigationProp<TabParamList, Name>;
  };
  Navigator: typeof TabNavigator;
}>;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  activeTab: { zIndex: 1 },
  hiddenTab: { opacity: 0, pointerEvents: 'none' },
});
