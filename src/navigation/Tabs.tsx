import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { TabBar } from '../components/TabBar';
import { useTappedAlert } from '../hooks/useTappedAlert';
import { ChatListScreen } from '../screens/ChatListScreen';
import { FindFriendsScreen } from '../screens/FindFriendsScreen';
import type { TabRoutes } from '../types/navigation';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  useTappedAlert();
  return (
    <Tab.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="ChatList" component={ChatListScreen} />
      <Tab.Screen name="FindFriends" component={FindFriendsScreen} />
    </Tab.Navigator>
  );
}
