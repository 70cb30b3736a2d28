import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CreateChainScreen } from '../features/auth/CreateChainScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import type { AuthParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const AuthStack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <ThemedNavigationContainer>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="CreateChain" component={CreateChainScreen} />
      </AuthStack.Navigator>
    </ThemedNavigationContainer>
  );
}
