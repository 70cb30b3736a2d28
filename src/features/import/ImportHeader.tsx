import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnlyBanner, ScreenHeader } from '../../components';

export function ImportHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <OnlineOnlyBanner />
      <ScreenHeader title={t('catalogImport.title')} />
    </>
  );
}
