import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainParamList } from './routes';

export const MainStack = createNativeStackNavigator<MainParamList>();
