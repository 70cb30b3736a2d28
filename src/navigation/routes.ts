import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TermFilter } from '../sync/shelf';
import type { AdminParamList } from './admin-screens';
import type { DailyParamList } from './daily-screens';
import type { EntryParamList } from './entry-screens';

export type TabParamList = {
  Home: undefined;
  Terms: { filter?: TermFilter } | undefined;
  Today: { list?: 'removal' | 'discount' } | undefined;
  More: undefined;
};

export type AuthParamList = {
  SignIn: undefined;
  CreateChain: undefined;
};

export type MainParamList = EntryParamList &
  DailyParamList &
  AdminParamList & {
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Changes: undefined;
  };

export type MainScreenProps<Name extends keyof MainParamList> = NativeStackScreenProps<
  MainParamList,
  Name
>;

// Types the result of `useNavigation()` for every signed-in screen.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
