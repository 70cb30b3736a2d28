import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../context';
import { ImportIntro } from './ImportIntro';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { useCatalogImport } from './use-catalog-import';

export function CatalogImportScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const catalogImport = useCatalogImport();
  const { file, preview, confirmation } = catalogImport;
  const fileName = file?.name ?? '';
  const result = confirmation.mutation.data ?? preview.mutation.data;

  // Leaving would abort the request without telling whether the rows were applied.
  usePreventRemove(confirmation.mutation.isPending, () =>
    showToast({ message: t('catalogImport.pleaseWait') }),
  );

  if (preview.mutation.isPending) {
    return (
      <ImportProgress
        step="checking"
        fileName={fileName}
        progress={preview.progress}
        onCancel={preview.resetTransfer}
      />
    );
  }
  if (confirmation.mutation.isPending) {
    return <ImportProgress step="importing" fileName={fileName} progress={confirmation.progress} />;
  }
  if (!result) return <ImportIntro {...catalogImport} />;
  return (
    <ImportReview
      fileName={fileName}
      result={result}
      isApplied={confirmation.mutation.isSuccess}
      error={confirmation.mutation.error}
      onConfirm={catalogImport.confirmImport}
      onPickFile={catalogImport.pickFile}
    />
  );
}
