import { searchItems } from '@shelfround/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { RadioRow } from './RadioRow';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const MAX_VISIBLE_OPTIONS = 50;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** `onClose` is called after it. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a sheet. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = searchItems(
    options,
    query,
    ({ label, description = '' }) => `${label} ${description}`,
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;
  const searchField = options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
    <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
  );

  return (
    <Sheet title={title} onClose={onClose} header={searchField}>
      <RowGroup>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <RadioRow
            key={option.value}
            selected={option.value === value}
            title={option.label}
            subtitle={option.description}

            onPress={() => {
              onSelect(option.value);
              onClose();
            }}
          />
        ))}
      </RowGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <AppText color="textSecondary" align="center">
          {hiddenCount > 0 ? t('common.moreOptions', { total: hiddenCount }) : t('common.noMatch')}
        </AppText>
      )}
    </Sheet>
  );
}
