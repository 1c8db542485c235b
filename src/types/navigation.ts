import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignedOutRoutes = { StartUp: undefined; SignIn: undefined };

export type SignedInRoutes = {
  ChatList: undefined;
  Archive: undefined;
  Chat: { chatId: number };
  Viewer: { chatId: number; id: number };
  NewPoll: { chatId: number };
  ChatInfo: { chatId: number };
  SecretKey: { chatId: number };
  NewChat: undefined;
  NewSecretChat: undefined;
  Settings: undefined;
  Notifications: undefined;
  AiSettings: undefined;
  Storage: undefined;
  Privacy: undefined;
};

export type ScreenProps<Route extends keyof SignedInRoutes> =
  NativeStackScreenProps<SignedInRoutes, Route>;
