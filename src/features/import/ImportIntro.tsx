import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import {
  AppText,
  Badge,
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  Screen,
  useFileTransfer,
  useShareFile,
} from '../../components';
import { useShowToast } from '../../context';
import { getErrorMessage } from '../../i18n/error-message';
import type { LocalFile } from '../../platform';
import { ImportHeader } from './ImportHeader';
import type { CatalogImport } from './use-catalog-import';

const COLUMNS = [
  { name: 'title', icon: 'text-outline' },
  { name: 'barcode', icon: 'barcode-outline' },
  { name: 'plu', icon: 'keypad-outline' },
  { name: 'section', icon: 'grid-outline' },
  { name: 'shelfLife', icon: 'hourglass-outline' },
] as const;

function ShareTemplateButton(): ReactElement {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const showToast = useShowToast();
  const { mutation } = useFileTransfer<void, LocalFile>((transfers, _input, controls) => {
    const fileName = `${t('catalogImport.templateName')}.xlsx`;
    return transfers.downloadWorkbook({ path: '/cards/import/template', fileName, ...controls });
  });

  function shareTemplate(): void {
    mutation.mutate(undefined, {
      onSuccess: shareFile,
      onError: (error) => showToast({ message: getErrorMessage(t, error) }),
    });
  }

  return (
    <Button
      compact
      variant="text"
      icon="share-outline"
      label={t('catalogImport.shareTemplate')}
      loading={mutation.isPending}
      onPress={shareTemplate}
    />
  );
}

/** Explains the file format, and why the last file could not be previewed. */
export function ImportIntro({ preview, pickFile, retryPreview }: CatalogImport): ReactElement {
  const { t } = useTranslation();
  const { error } = preview.mutation;
  const canRetry = error !== null && !isRefusal(error);
  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <>
          {canRetry ? (
            <Banner
              tone="danger"
              icon="refresh"
              message={getErrorMessage(t, error)}
              onPress={retryPreview}
            />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button
            icon="folder-open-outline"
            label={t('catalogImport.pickFile')}
            onPress={pickFile}
          />
          <ShareTemplateButton />
        </>
      }
    >
      <AppText color="textSecondary">{t('catalogImport.intro')}</AppText>
      <RowGroup title={t('catalogImport.columnsGroup')}>
        {COLUMNS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`catalogImport.columns.${name}.title`)}
            subtitle={t(`catalogImport.columns.${name}.description`)}
            trailing={
              name === 'title' && <Badge tone="primary" label={t('catalogImport.required')} />
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('catalogImport.rules')}
      </AppText>
    </Screen>
  );
}
