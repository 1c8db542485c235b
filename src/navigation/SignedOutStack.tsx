import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStoreSelector } from '../hooks/store';
import { SignInScreen } from '../screens/SignInScreen';
import { StartUpScreen } from '../screens/StartUpScreen';
import type { AuthStep } from '../types/auth';
import type { SignedOutRoutes } from '../types/navigation';

const Stack = createNativeStackNavigator<SignedOutRoutes>();
const START_UP_STEPS: AuthStep['name'][] = [
  'starting',
  'signingOut',
  'stopped',
];

export function SignedOutStack() {
  const isStartingUp = useStoreSelector(state =>
    START_UP_STEPS.includes(state.auth.step.name),
  );
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      {isStartingUp ? (
        <Stack.Screen name="StartUp" component={StartUpScreen} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
