import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { TabBar } from '../components/TabBar';
import { useTappedAlert } from '../hooks/useTappedAlert';
import { ChatListScreen } from '../screens/ChatListScreen';
import { FindFriendsScreen } from '../screens/FindFriendsScreen';
import type { TabRoutes } from '../types/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The bar already clears the bottom inset. */
function AboveBar({ children }: { children: ReactElement }) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
  );
}

const renderBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderScreen = (props: { children: ReactElement }) => (
  <AboveBar {...props} />
);

export function Tabs() {
  useTappedAlert();
  return (
    <Tab.Navigator
      tabBar={renderBar}
      screenLayout={renderScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="ChatList" component={ChatListScreen} />
      <Tab.Screen name="FindFriends" component={FindFriendsScreen} />
    </Tab.Navigator>
  );
}
