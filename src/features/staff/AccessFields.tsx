import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, RadioRow, RowGroup } from '../../components';
import { StoreField } from '../stores/StoreField';
import type { StaffValues } from './use-staff-form';

const ROLE_OPTIONS = [
  { role: 'worker', icon: 'barcode-outline' },
  { role: 'manager', icon: 'storefront-outline' },
  { role: 'admin', icon: 'shield-checkmark-outline' },
] as const;

/** The role, and the store for every role but admin. */
export function AccessFields({ control }: { control: Control<StaffValues> }): ReactElement {
  const { t } = useTranslation();
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: storeField } = useController({ control, name: 'storeId' });
  return (
    <>
      <Field label={t('staff.role')}>
        <RowGroup>
          {ROLE_OPTIONS.map(({ role, icon }) => (
            <RadioRow
              key={role}
              icon={icon}
              title={t(`common.roles.${role}`)}
              subtitle={t(`staff.roles.${role}.description`)}
              selected={roleField.value === role}
              onPress={() => roleField.onChange(role)}
            />
          ))}
        </RowGroup>
      </Field>
      {roleField.value !== 'admin' && (
        <StoreField value={storeField.value} onChange={storeField.onChange} />
      )}
    </>
  );
}
