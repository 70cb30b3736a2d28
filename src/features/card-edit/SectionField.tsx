import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../../components';
import { useShelfQuery } from '../../context';
import type { CardValues } from './card-values';

export function SectionField({ control }: { control: Control<CardValues> }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'sectionId' });
  const sections = useShelfQuery((shelf) => shelf.getSections());
  const [isOpen, setIsOpen] = useState(false);
  const options = sections.map(({ id, name, discountDays, discountPercent }) => ({
    value: id,
    label: name,
    description:
      discountDays > 0
        ? t('cardEdit.sectionDiscount', {
            percent: discountPercent,
            days: t('common.days', { count: discountDays }),
          })
        : undefined,
  }));

  return (
    <>
      <SelectField
        label={t('cardEdit.section')}
        value={sections.find(({ id }) => id === field.value)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('cardEdit.section')}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
