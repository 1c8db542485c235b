import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStoreSelector } from '../hooks/store';
import { ThemeImportScreen } from '../screens/ThemeImportScreen';
import type { RootRoutes } from '../types/navigation';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const Stack = createNativeStackNavigator<RootRoutes>();

function Main() {
  const isSignedIn = useStoreSelector(
    state => state.auth.step.name === 'ready',
  );
  return isSignedIn ? <SignedInStack /> : <SignedOutStack />;
}

/** A theme link opens above both stacks, so it stays while the account opens. */
export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
    >
      <Stack.Screen name="Main" component={Main} />
      <Stack.Screen name="ThemeImport" component={ThemeImportScreen} />
    </Stack.Navigator>
  );
}
