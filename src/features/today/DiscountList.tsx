import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { useCurrentUser, useShelfQuery } from '../../context';
import type { ShelfIndex, ShelfTerm } from '../../sync/shelf';
import { GroupedTermList } from '../terms/GroupedTermList';
import { useTermActions } from '../terms/use-term-actions';
import { DiscountCard } from './DiscountCard';
import { useTaskCompletion } from './use-task-completion';

const selectDiscountList = (shelf: ShelfIndex) => shelf.getDiscountList();

function NoDiscountsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const hasRules = useShelfQuery((shelf) => shelf.hasDiscountRules());
  const noRulesKey = isAdmin ? 'noRulesAdmin' : 'noRules';
  return (
    <EmptyState
      icon="pricetag-outline"
      tone="warning"
      title={t('today.noDiscounts.title')}
      message={t(`today.noDiscounts.${hasRules ? 'message' : noRulesKey}`)}
    >
      {isAdmin && !hasRules && (
        <Button
          label={t('today.noDiscounts.setRules')}
          onPress={() => navigation.navigate('Sections')}
        />
      )}
    </EmptyState>
  );
}

interface DiscountListProps {
  onSelectTerm: (shelfTerm: ShelfTerm) => void;
}

export function DiscountList({ onSelectTerm }: DiscountListProps): ReactElement {
  const { t } = useTranslation();
  const { applyPriceTag, markSoldOut } = useTermActions();
  const { isCompleting, completeTask } = useTaskCompletion();
  const { needsPriceTag, hasPriceTag } = useShelfQuery(selectDiscountList);

  return (
    <GroupedTermList
      groups={[
        { id: 'needsPriceTag', title: t('today.needsPriceTag'), terms: needsPriceTag },
        { id: 'hasPriceTag', title: t('today.hasPriceTag'), terms: hasPriceTag },
      ]}
      emptyState={<NoDiscountsState />}
      renderTerm={(shelfTerm) => (
        <DiscountCard
          shelfTerm={shelfTerm}
          isCompleting={isCompleting(shelfTerm)}
          onPress={() => onSelectTerm(shelfTerm)}
          onApplyPriceTag={() => completeTask(shelfTerm, applyPriceTag)}
          onMarkSoldOut={() => completeTask(shelfTerm, markSoldOut)}
        />
      )}
    />
  );
}
