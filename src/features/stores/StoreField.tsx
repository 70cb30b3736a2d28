import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../../components';
import { useStoreOptions } from './use-stores';

interface StoreFieldProps {
  value: string;
  onChange: (storeId: string) => void;
}

export function StoreField({ value, onChange }: StoreFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useStoreOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('stores.store')}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('stores.store')}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
