import { MainStack } from './main-stack';

export type EntryParamList = {
  Scan: undefined;
  TermEntry: { cardId: string; noticeId?: string };
  TermEdit: { termId: string; noticeId?: string };
  CardEdit: { cardId?: string; barcode?: string; noticeId?: string } | undefined;
};

export const entryScreens = <MainStack.Group>{null}</MainStack.Group>;
