import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  Banner,
  Button,
  ErrorBanner,
  ListRow,
  RowGroup,
  useShareFile,
  type FileTransfer,
} from '../../components';
import type { LocalFile } from '../../platform';
import { useColors } from '../../theme';
import type { ReportRequest } from './report-options';

const BYTES_PER_KILOBYTE = 1024;

interface ExportFooterProps {
  download: FileTransfer<ReportRequest, LocalFile>;
  onExport: () => void;
}

export function ExportFooter({ download, onExport }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const shareFile = useShareFile();
  const { mutation, progress, resetTransfer } = download;

  if (mutation.isPending) {
    // A report is streamed, so its size is unknown until it ends.
    const kilobytes = Math.ceil((progress?.transferredBytes ?? 0) / BYTES_PER_KILOBYTE);
    return (
      <>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('reports.preparing')}
            subtitle={progress ? t('reports.received', { kilobytes }) : t('reports.waiting')}
            trailing={
              <ActivityIndicator aria-label={t('reports.preparing')} color={colors.primary} />
            }
          />
        </RowGroup>
        <Button variant="muted" label={t('common.cancel')} onPress={resetTransfer} />
      </>
    );
  }
  return (
    <>
      <ErrorBanner error={mutation.error} />
      {mutation.isSuccess && (
        <Banner
          tone="primary"
          icon="checkmark-circle-outline"
          message={t('reports.ready')}
          onPress={() => shareFile(mutation.data)}
        />
      )}
      <Button icon="share-outline" label={t('reports.export')} onPress={onExport} />
    </>
  );
}
