import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/AboutScreen';
import { AiSettingsScreen } from '../screens/AiSettingsScreen';
import { ArchiveScreen } from '../screens/ArchiveScreen';
import { ChatInfoScreen } from '../screens/ChatInfoScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { LicenceScreen } from '../screens/LicenceScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { NewGroupScreen } from '../screens/NewGroupScreen';
import { NewPollScreen } from '../screens/NewPollScreen';
import { NewSecretChatScreen } from '../screens/NewSecretChatScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SecretKeyScreen } from '../screens/SecretKeyScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StorageScreen } from '../screens/StorageScreen';
import { ThemeEditorScreen } from '../screens/ThemeEditorScreen';
import { ThemesScreen } from '../screens/ThemesScreen';
import { ViewerScreen } from '../screens/ViewerScreen';
import type { SignedInRoutes } from '../types/navigation';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export function SignedInStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen
        name="Chat"
        component={ChatScreen}
        getId={({ params }) => String(params.chatId)}
        // A swipe to the right replies, so only one from the edge goes back.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="Viewer"
        component={ViewerScreen}
        // A swipe moves the zoomed picture.
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="NewPoll" component={NewPollScreen} />
      <Stack.Screen name="ChatInfo" component={ChatInfoScreen} />
      <Stack.Screen name="SecretKey" component={SecretKeyScreen} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen name="NewSecretChat" component={NewSecretChatScreen} />
      <Stack.Screen name="NewGroup" component={NewGroupScreen} />
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Themes" component={ThemesScreen} />
      <Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
      <Stack.Screen name="AiSettings" component={AiSettingsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licence" component={LicenceScreen} />
    </Stack.Navigator>
  );
}
