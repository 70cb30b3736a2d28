import { StackActions, useNavigation } from '@react-navigation/native';
import type { TabParamList } from '../../navigation/routes';
import type { TermFilter } from '../../sync/shelf';

interface TabLinks {
  openTermList(filter: TermFilter): void;
  openToday(params: TabParamList['Today']): void;
}

/** Links that work from a tab and from a screen pushed over the tabs. */
export function useTabLinks(): TabLinks {
  const navigation = useNavigation();

  function openTab<Name extends keyof TabParamList>(screen: Name, params: TabParamList[Name]) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen, params }));
  }

  return {
    // The Term list applies each new filter object once, so a repeated filter needs a copy.
    openTermList: (filter) => openTab('Terms', { filter: { ...filter } }),
    openToday: (params) => openTab('Today', params),
  };
}
