import { LIMITS } from '@shelfround/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, RowGroup, StepperRow } from '../../components';

export function describeRemovalLead(t: TFunction, removalLeadDays: number): string {
  return removalLeadDays === 0
    ? t('stores.removal.onExpiry')
    : t('stores.removal.beforeExpiry', { count: removalLeadDays });
}

interface RemovalLeadFieldProps {
  value: number;
  onChange: (removalLeadDays: number) => void;
}

export function RemovalLeadField({ value, onChange }: RemovalLeadFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('stores.removal.label')} hint={describeRemovalLead(t, value)}>
      <RowGroup>
        <StepperRow
          {...LIMITS.removalLeadDays}
          label={t('stores.removal.days')}
          value={value}
          onChange={onChange}
        />
      </RowGroup>
    </Field>
  );
}
