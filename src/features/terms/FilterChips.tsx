import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components';
import { useShelfQuery, useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';
import type { ExpiryPeriod, TermFilter } from '../../sync/shelf';
import { hasConditions } from './use-term-filter';

interface FilterChipsProps {
  filter: TermFilter;
  onChange: (filter: TermFilter) => void;
}

/** The active conditions, each removable, and then one chip for each other section. */
export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useToday();
  const sections = useShelfQuery((shelf) => shelf.getSections());
  const tag = useShelfQuery(({ data }) => data.tags.get(filter.tagId ?? ''));

  function getPeriodLabel(period: ExpiryPeriod): string {
    if (typeof period === 'string') return t(`terms.period.${period}`);
    const [from, to] = [period.from, period.to].map((date) => date && formatShortDate(date, today));
    if (!from) return t('terms.period.until', { date: to });
    if (!to) return t('terms.period.since', { date: from });
    return from === to ? from : `${from} – ${to}`;
  }

  const conditions: [keyof TermFilter, string | undefined][] = [
    ['status', filter.status && t(`terms.status.${filter.status}`)],
    ['period', filter.period && getPeriodLabel(filter.period)],
    ['tagId', tag?.name],
    ['sectionId', sections.find(({ id }) => id === filter.sectionId)?.name],
  ];

  return (
    // The key scrolls the row back to the active conditions after each change.
    <ChipRow key={JSON.stringify(filter)}>
      <Chip label={t('terms.all')} selected={!hasConditions(filter)} onPress={() => onChange({})} />
      {conditions.map(
        ([name, label]) =>
          label !== undefined && (
            <Chip
              key={name}
              tone="primary"
              label={label}
              accessibilityLabel={t('terms.filter.removeCondition', { label })}
              trailingIcon="close"
              onPress={() => onChange({ ...filter, [name]: undefined })}
            />
          ),
      )}
      {filter.status === undefined && (
        <Chip
          icon="pricetag-outline"
          label={t('terms.status.discount')}
          onPress={() => onChange({ ...filter, status: 'discount' })}
        />
      )}
      {sections
        .filter(({ id }) => id !== filter.sectionId)
        .map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => onChange({ ...filter, sectionId: id })} />
        ))}
    </ChipRow>
  );
}
