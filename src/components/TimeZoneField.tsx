import { isTimeZone } from '@shelfround/domain';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/format-text';
import { OptionSheet, type Option } from './OptionSheet';
import { SelectField } from './SelectField';

/** Returns `Buenos Aires` for `America/Argentina/Buenos_Aires`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function createTimeZoneOption(timeZone: string): Option<string> {
  const regions = timeZone.replace(/_/g, ' ').split('/').slice(0, -1);
  return { value: timeZone, label: getTimeZoneCity(timeZone), description: joinDetails(regions) };
}

interface TimeZoneFieldProps {
  value: string;
  hint?: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, hint, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string>();

  function selectTimeZone(timeZone: string): void {
    // An old phone's time zone database may lack a recent zone.
    const isSupported = isTimeZone(timeZone);
    setError(isSupported ? undefined : t('validation.timeZone'));
    if (isSupported) onChange(timeZone);
  }

  return (
    <>
      <SelectField
        label={t('common.timeZone')}
        value={getTimeZoneCity(value)}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.timeZone')}
          options={[...new Set([value, ...timeZoneNames])].map(createTimeZoneOption)}
          value={value}
          onSelect={selectTimeZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
