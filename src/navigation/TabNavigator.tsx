import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HomeScreen } from '../features/home/HomeScreen';
import { MoreScreen } from '../features/more/MoreScreen';
import { useDailyReminder } from '../features/settings/use-daily-reminder';
import { usePurchaseRecovery } from '../features/subscription/use-purchases';
import { TermsScreen } from '../features/terms/TermsScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useDailyReminder();
  usePurchaseRecovery();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Terms" component={TermsScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
