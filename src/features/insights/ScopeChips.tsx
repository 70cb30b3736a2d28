import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, OptionSheet } from '../../components';
import { useStoreOptions } from '../stores/use-stores';
import type { InsightsScope } from './use-insights';

const WEEK_COUNTS = [4, 6, 12, 26, 52];

interface ScopeChipsProps {
  scope: InsightsScope;
  onChange: (scope: InsightsScope) => void;
}

export function ScopeChips({ scope, onChange }: ScopeChipsProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStoreOptions();
  const [openSheet, setOpenSheet] = useState<'period' | 'store' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const wholeChain = { value: null, label: t('insights.wholeChain') };
  const storeName = (stores.find(({ value }) => value === scope.storeId) ?? wholeChain).label;
  return (
    <>
      <ChipRow>
        <Chip
          tone="primary"
          label={t('insights.lastWeeks', { count: scope.weekCount })}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('period')}
        />
        {stores.length > 1 && (
          <Chip
            label={storeName}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('store')}
          />
        )}
      </ChipRow>
      {openSheet === 'period' && (
        <OptionSheet
          title={t('reports.period')}
          options={WEEK_COUNTS.map((count) => ({
            value: count,
            label: t('insights.lastWeeks', { count }),
          }))}
          value={scope.weekCount}
          onSelect={(weekCount) => onChange({ ...scope, weekCount })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'store' && (
        <OptionSheet<string | null>
          title={t('stores.store')}
          options={[wholeChain, ...stores]}
          value={scope.storeId}
          onSelect={(storeId) => onChange({ ...scope, storeId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
