import { isOpenStatus, type TermStatus } from '@shelfround/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Chip, ChipRow, GroupHeader, Sheet } from '../../components';
import { useShelfQuery, useToday } from '../../context';
import { getDateRange, type TermFilter } from '../../sync/shelf';
import { tonesByTagColor, type Tone } from '../../theme';
import { DateRangeFields } from './DateRangeFields';

const STATUSES: TermStatus[] = ['to_remove', 'discount', 'active', 'removed', 'sold_out'];
const PERIODS = ['expired', 'expiringSoon'] as const;

interface ConditionGroupProps<Value> {
  title: string;
  options: readonly { value: Value & string; label: string; tone?: Tone }[];
  value: Value | undefined;
  /** Called with undefined when the selected option is pressed again. */
  onChange: (value: Value | undefined) => void;
  children?: ReactNode;
}

function ConditionGroup<Value>(props: ConditionGroupProps<Value>): ReactElement | null {
  const { title, options, value, onChange, children } = props;
  if (options.length === 0) return null;
  return (
    <View>
      <GroupHeader title={title} flush />
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            tone={option.tone}
            icon={option.value === value ? 'checkmark' : undefined}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
      </ChipRow>
      {children}
    </View>
  );
}

interface FilterSheetProps {
  filter: TermFilter;
  /** The current search, which the button's count takes into account. */
  query: string;
  onApply: (filter: TermFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, query, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState(filter);
  const sections = useShelfQuery((shelf) => shelf.getSections());
  const tags = useShelfQuery((shelf) => shelf.getTags());
  const termCount = useShelfQuery((shelf) => shelf.getTermList(draft, query).termCount);
  const isCountKnown = isOpenStatus(draft.status ?? 'active');

  const footer = (
    <ButtonRow>
      <Button variant="muted" label={t('terms.filter.reset')} onPress={() => setDraft({})} />
      <Button
        label={
          isCountKnown ? t('terms.filter.showCount', { count: termCount }) : t('terms.filter.show')
        }
        onPress={() => {
          onApply(draft);
          onClose();
        }}
      />
    </ButtonRow>
  );

  return (
    <Sheet title={t('terms.filter.title')} footer={footer} onClose={onClose}>
      <ConditionGroup
        title={t('terms.filter.status')}
        options={STATUSES.map((value) => ({ value, label: t(`terms.status.${value}`) }))}
        value={draft.status}
        onChange={(status) => setDraft({ ...draft, status })}
      />
      <ConditionGroup
        title={t('terms.filter.tag')}
        options={tags.map(({ id, name, color }) => ({
          value: id,
          label: name,
          tone: tonesByTagColor[color],
        }))}
        value={draft.tagId}
        onChange={(tagId) => setDraft({ ...draft, tagId })}
      />
      <ConditionGroup
        title={t('terms.filter.period')}
        options={PERIODS.map((value) => ({ value, label: t(`terms.period.${value}`) }))}
        value={draft.period}
        onChange={(period) => setDraft({ ...draft, period })}
      >
        <DateRangeFields
          range={getDateRange(draft.period, today)}
          onChange={(period) => setDraft({ ...draft, period })}
        />
      </ConditionGroup>
      <ConditionGroup
        title={t('terms.filter.section')}
        options={sections.map(({ id, name }) => ({ value: id, label: name }))}
        value={draft.sectionId}
        onChange={(sectionId) => setDraft({ ...draft, sectionId })}
      />
    </Sheet>
  );
}
