import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChatTarget, Invite } from './discovery';

export type RootRoutes = { Main: undefined; ThemeImport: { payload: string } };

export type SignedOutRoutes = { StartUp: undefined; SignIn: undefined };

export type TabRoutes = { ChatList: undefined; FindFriends: undefined };

export type SignedInRoutes = {
  Tabs: undefined;
  Archive: undefined;
  Search: undefined;
  Invite: Invite;
  Chat: ChatTarget;
  Viewer: { chatId: number; id: number };
  NewPoll: { chatId: number };
  ChatInfo: { chatId: number };
  SecretKey: { chatId: number };
  NewChat: undefined;
  NewSecretChat: undefined;
  NewGroup: undefined;
  Settings: undefined;
  Notifications: undefined;
  Themes: undefined;
  ThemeEditor: { id?: string };
  AiSettings: undefined;
  Storage: undefined;
  Privacy: undefined;
  About: undefined;
  Licence: { index: number };
};

/** What a signed-in screen can reach, since a navigator passes on what it does not know. */
export type Routes = RootRoutes & SignedInRoutes & TabRoutes;

export type ScreenProps<Route extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Route
>;
