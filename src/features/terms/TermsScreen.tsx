import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { isOpenStatus } from '@shelfround/domain';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ConnectionBanner, IconButton, Screen, SearchField, TabHeader } from '../../components';
import { useShelfQuery } from '../../context';
import type { TabParamList } from '../../navigation/routes';
import type { ShelfIndex } from '../../sync/shelf';
import { spacing } from '../../theme';
import { ClosedTermList } from './ClosedTermList';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { OpenTermList } from './OpenTermList';
import { getTotalsText } from './term-text';
import { hasConditions, useTermFilter } from './use-term-filter';

export function TermsScreen({ route }: BottomTabScreenProps<TabParamList, 'Terms'>): ReactElement {
  const { t } = useTranslation();
  const { filter, query, setFilter, setQuery } = useTermFilter(route.params?.filter);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const termList = useShelfQuery(
    useCallback((shelf: ShelfIndex) => shelf.getTermList(filter, query), [filter, query]),
  );
  const closedStatus = filter.status && !isOpenStatus(filter.status) ? filter.status : undefined;
  const totals = closedStatus ? undefined : getTotalsText(t, termList);

  const listProps = {
    scrollKey: JSON.stringify([filter, query]),
    onClear: () => {
      setFilter({});
      setQuery('');
    },
  };

  const header = (
    <>
      <ConnectionBanner />
      <TabHeader title={t('common.tabs.terms')} detail={totals} />
      <View style={styles.searchRow}>
        <SearchField
          label={t('terms.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <IconButton
          icon="options-outline"
          label={t('terms.filter.title')}
          variant={hasConditions(filter) ? 'selected' : 'outlined'}
          onPress={() => {
            Keyboard.dismiss();
            setIsFilterOpen(true);
          }}
        />
      </View>
      <FilterChips filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen header={header} scrollable={false}>
      {closedStatus ? (
        <ClosedTermList status={closedStatus} filter={filter} query={query} {...listProps} />
      ) : (
        <OpenTermList termList={termList} {...listProps} />
      )}
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          query={query}
          onApply={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
