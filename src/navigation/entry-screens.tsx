import type { ScanResult } from '@shelfround/domain';
import { CardEditScreen } from '../features/card-edit/CardEditScreen';
import { FindItemScreen } from '../features/scan/FindItemScreen';
import { ScaleLabelScreen } from '../features/scan/ScaleLabelScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { TermEditScreen } from '../features/term-entry/TermEditScreen';
import { TermEntryScreen } from '../features/term-entry/TermEntryScreen';
import { MainStack } from './main-stack';

export type ScannedDates = Omit<ScanResult, 'barcode'>;

export interface SavedEntry {
  /** Tells one save from the next. */
  clientOpId: string;
  cardId: string;
  /** Such as `28 Jan · 6 pcs`. */
  details: string;
}

export interface TermEntryParams {
  cardId: string;
  scannedDates?: ScannedDates;
  /** The `clientOpId` of a refused change that prefills the form. */
  noticeId?: string;
}

/** Without `cardId`, the screen creates a card and continues to Term entry. */
export interface CardEditParams extends Partial<TermEntryParams> {
  barcode?: string;
  title?: string;
  plu?: string;
}

export type EntryParamList = {
  Scan: { savedEntry: SavedEntry } | undefined;
  FindItem: undefined;
  ScaleLabel: { barcode: string; scannedDates: ScannedDates };
  CardEdit: CardEditParams | undefined;
  TermEntry: TermEntryParams;
  TermEdit: { termId: string };
};

export const entryScreens = (
  <MainStack.Group>
    <MainStack.Screen name="Scan" component={ScanScreen} options={{ animation: 'fade' }} />
    <MainStack.Screen name="FindItem" component={FindItemScreen} />
    <MainStack.Screen name="ScaleLabel" component={ScaleLabelScreen} />
    <MainStack.Screen name="CardEdit" component={CardEditScreen} />
    <MainStack.Screen name="TermEntry" component={TermEntryScreen} />
    <MainStack.Screen name="TermEdit" component={TermEditScreen} />
  </MainStack.Group>
);
