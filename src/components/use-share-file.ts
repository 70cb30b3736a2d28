import { useTranslation } from 'react-i18next';
import { usePlatform, useShowToast } from '../context';
import type { LocalFile } from '../platform';

/** Returns a function that opens the share sheet, and tells the user when it does not open. */
export function useShareFile(): (file: LocalFile) => void {
  const { t } = useTranslation();
  const { files } = usePlatform();
  const showToast = useShowToast();
  return (file) => {
    files.shareFile(file).catch(() => showToast({ message: t('errors.unknown') }));
  };
}
