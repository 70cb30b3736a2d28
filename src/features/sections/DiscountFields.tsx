import { addDays, LIMITS } from '@shelfround/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, RowGroup, StepperRow, SwitchRow } from '../../components';
import { useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import { useStores } from '../stores/use-stores';
import type { SectionValues } from './use-section-form';

const PERCENT_STEP = 5;

export function DiscountFields({ control }: { control: Control<SectionValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const stores = useStores();
  const { field: hasDiscount } = useController({ control, name: 'hasDiscount' });
  const { field: days } = useController({ control, name: 'discountDays' });
  const { field: percent } = useController({ control, name: 'discountPercent' });
  // Removal takes precedence, so in these stores a term never gets the discount status.
  const unaffectedStoreCount = stores.filter((store) => store.removalLeadDays >= days.value).length;

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="pricetag-outline"
          title={t('sections.discount')}
          subtitle={t('sections.discountHint')}
          value={hasDiscount.value}
          onChange={hasDiscount.onChange}
        />
        {hasDiscount.value && (
          <StepperRow
            label={t('sections.days')}
            min={1}
            max={LIMITS.discountDays.max}
            value={days.value}
            onChange={days.onChange}
          />
        )}
        {hasDiscount.value && (
          <StepperRow
            {...LIMITS.discountPercent}
            label={t('sections.percent')}
            step={PERCENT_STEP}
            value={percent.value}
            onChange={percent.onChange}
          />
        )}
      </RowGroup>
      {hasDiscount.value && (
        <Banner
          tone="primary"
          icon="calendar-outline"
          message={t('sections.example', {
            date: formatShortDate(addDays(today, days.value), today),
            percent: percent.value,
          })}
        />
      )}
      {hasDiscount.value && unaffectedStoreCount > 0 && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t('sections.removedFirst', { count: unaffectedStoreCount })}
        />
      )}
    </>
  );
}
