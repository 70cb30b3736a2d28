import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, RowGroup, ServerFormScreen } from '../../components';
import type { MainScreenProps } from '../../navigation/routes';
import { DeleteSectionRow } from './DeleteSectionRow';
import { DiscountFields } from './DiscountFields';
import { useSectionForm } from './use-section-form';

export function SectionEditScreen({ route }: MainScreenProps<'SectionEdit'>): ReactElement {
  const { t } = useTranslation();
  const section = route.params?.section;
  const { control, submission } = useSectionForm(section);
  return (
    <ServerFormScreen title={t(section ? 'sections.edit' : 'sections.new')} submission={submission}>
      <FormTextField
        control={control}
        name="name"
        label={t('sections.name')}
        autoFocus={!section}
      />
      <DiscountFields control={control} />
      {section && (
        <RowGroup>
          <DeleteSectionRow section={section} />
        </RowGroup>
      )}
    </ServerFormScreen>
  );
}
