import type { DateParseContext } from '@shelfround/domain';
import { useToday } from '../../context';
import { useFormatter } from '../../i18n/use-formatter';

export function useDateContext(): DateParseContext {
  return { today: useToday(), dateOrder: useFormatter().dateOrder };
}
