import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineOnlyBanner, RadioRow, RowGroup, Screen, ScreenHeader } from '../../components';
import { useShelfQuery } from '../../context';
import type { MainScreenProps } from '../../navigation/routes';
import { StoreField } from '../stores/StoreField';
import { ExportFooter } from './ExportFooter';
import { PeriodFields } from './PeriodFields';
import { getPresets, REPORT_TYPES } from './report-options';
import { useReport } from './use-report';

const ICONS_BY_TYPE = {
  expiring: 'calendar-outline',
  write_off: 'trash-outline',
  employee: 'people-outline',
} as const;

export function ReportsScreen({ route }: MainScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const { choice, period, download, changeChoice, changeType, exportReport } = useReport(
    route.params,
  );
  const hasSeveralStores = useShelfQuery((shelf) => shelf.data.stores.size > 1);
  return (
    <Screen
      header={
        <>
          <OnlineOnlyBanner />
          <ScreenHeader title={t('reports.title')} />
        </>
      }
      footer={<ExportFooter download={download} onExport={exportReport} />}
    >
      <RowGroup>
        {REPORT_TYPES.map((type) => (
          <RadioRow
            key={type}
            icon={ICONS_BY_TYPE[type]}
            title={t(`reports.types.${type}.title`)}
            subtitle={t(`reports.types.${type}.description`)}
            selected={type === choice.type}
            onPress={() => changeType(type)}
          />
        ))}
      </RowGroup>
      {hasSeveralStores && (
        <StoreField value={choice.storeId} onChange={(storeId) => changeChoice({ storeId })} />
      )}
      <PeriodFields
        presets={getPresets(choice.type)}
        value={choice.period}
        period={period}
        onChange={(value) => changeChoice({ period: value })}
      />
    </Screen>
  );
}
