import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionBanner, Screen, SegmentedControl, TabHeader } from '../../components';
import { useShelfQuery } from '../../context';
import type { TabParamList } from '../../navigation/routes';
import type { ShelfIndex, ShelfTerm } from '../../sync/shelf';
import { spacing } from '../../theme';
import { TermActionsSheet } from '../terms/TermActionsSheet';
import { DiscountList } from './DiscountList';
import { RemovalList } from './RemovalList';
import { RoundProgress } from './RoundProgress';

const selectRound = (shelf: ShelfIndex) => shelf.getRound();

export function TodayScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Today'>): ReactElement {
  const { t } = useTranslation();
  const round = useShelfQuery(selectRound);
  const { doneCount, taskCount, toRemoveCount, needsPriceTagCount } = round;
  const [selectedTerm, setSelectedTerm] = useState<ShelfTerm | null>(null);
  const list = route.params?.list ?? 'removal';

  const header = (
    <>
      <ConnectionBanner />
      <TabHeader
        title={t('common.tabs.today')}
        detail={taskCount > 0 ? t('today.progress', { doneCount, taskCount }) : undefined}
      />
      <View style={styles.controls}>
        <RoundProgress round={round} />
        <SegmentedControl
          options={[
            { value: 'removal', label: t('today.removalTab', { total: toRemoveCount }) },
            { value: 'discount', label: t('today.discountTab', { total: needsPriceTagCount }) },
          ]}
          value={list}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} scrollable={false}>
      {list === 'removal' ? (
        <RemovalList
          needsPriceTagCount={needsPriceTagCount}
          onSelectTerm={setSelectedTerm}
          onOpenDiscounts={() => navigation.setParams({ list: 'discount' })}
        />
      ) : (
        <DiscountList onSelectTerm={setSelectedTerm} />
      )}
      {selectedTerm && (
        <TermActionsSheet shelfTerm={selectedTerm} onClose={() => setSelectedTerm(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.md, paddingBottom: spacing.sm } });
