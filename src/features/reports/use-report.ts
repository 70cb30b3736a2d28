import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileTransfer, useShareFile, type FileTransfer } from '../../components';
import { useCurrentStore, useOpenStore } from '../../context';
import type { LocalFile } from '../../platform';
import { useStoreToday } from '../stores/use-store-today';
import {
  getPresetPeriod,
  getPresets,
  type Period,
  type PeriodPreset,
  type ReportRequest,
  type ReportType,
} from './report-options';

interface ReportChoice {
  type: ReportType;
  storeId: string;
  period: PeriodPreset | Period;
}

interface Report {
  choice: ReportChoice;
  /** The dates of `choice.period` in the chosen store. */
  period: Period;
  download: FileTransfer<ReportRequest, LocalFile>;
  changeChoice: (changes: Partial<ReportChoice>) => void;
  changeType: (type: ReportType) => void;
  exportReport: () => void;
}

function getInitialChoice(request: ReportRequest | undefined, storeId: string): ReportChoice {
  if (!request) return { type: 'expiring', storeId, period: 'next7Days' };
  const { from, to, ...fields } = request;
  return { ...fields, period: { from, to } };
}

export function useReport(initialRequest: ReportRequest | undefined): Report {
  const { t } = useTranslation();
  const { engine } = useOpenStore();
  const shareFile = useShareFile();
  const currentStore = useCurrentStore();
  const [choice, setChoice] = useState(() => getInitialChoice(initialRequest, currentStore.id));
  const today = useStoreToday(choice.storeId);
  const period =
    typeof choice.period === 'string' ? getPresetPeriod(choice.period, today) : choice.period;

  const download = useFileTransfer<ReportRequest, LocalFile>(
    async (transfers, request, controls) => {
      // Queued changes are sent first, so that the report has the rows that this phone shows.
      await engine.syncNow();
      const { type, storeId, from, to } = request;
      const storeName = engine.data.stores.get(storeId)?.name;
      const fileName = `${t(`reports.types.${type}.title`)}, ${storeName}, ${from} – ${to}.xlsx`;
      return transfers.downloadWorkbook({
        path: '/reports',
        query: { ...request },
        fileName,
        ...controls,
      });
    },
  );

  function changeChoice(changes: Partial<ReportChoice>): void {
    download.resetTransfer();
    setChoice({ ...choice, ...changes });
  }

  function changeType(type: ReportType): void {
    const presets = getPresets(type);
    const keepsPeriod = presets === getPresets(choice.type);
    changeChoice({ type, period: keepsPeriod ? choice.period : presets[0] });
  }

  function exportReport(): void {
    const request = { type: choice.type, storeId: choice.storeId, ...period };
    download.mutation.mutate(request, { onSuccess: shareFile });
  }

  return { choice, period, download, changeChoice, changeType, exportReport };
}
