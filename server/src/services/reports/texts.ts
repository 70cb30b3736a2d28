import type { Language } from '../../language';

const ENGLISH = {
  sheets: { expiring: 'Expiring', writeOff: 'Write-offs', summary: 'Summary', actions: 'Actions' },
  headers: {
    section: 'Section',
    title: 'Title',
    plu: 'PLU',
    barcode: 'Barcode',
    expiry: 'Expiry',
    quantity: 'Qty',
    addedBy: 'Added by',
    removedAt: 'Removed at',
    removedBy: 'Removed by',
    employee: 'Employee',
    role: 'Role',
    account: 'Account',
    time: 'Time',
    action: 'Action',
    actionCount: 'All actions',
    writtenOffQuantity: 'Pieces written off',
  },
  actions: {
    create: 'Added',
    edit: 'Edited',
    discount_applied: 'Price tag applied',
    sold_out: 'Sold out',
    remove: 'Removed',
    delete: 'Deleted',
  },
  roles: { admin: 'Admin', manager: 'Manager', worker: 'Worker' },
  accounts: { active: 'Active', deactivated: 'Deactivated' },
};

export type ReportTexts = typeof ENGLISH;

const RUSSIAN: ReportTexts = {
  sheets: { expiring: 'Сроки', writeOff: 'Списания', summary: 'Сводка', actions: 'Действия' },
  headers: {
    section: 'Отдел',
    title: 'Название',
    plu: 'PLU',
    barcode: 'Штрихкод',
    expiry: 'Годен до',
    quantity: 'Кол-во',
    addedBy: 'Кто добавил',
    removedAt: 'Когда снято',
    removedBy: 'Кто снял',
    employee: 'Сотрудник',
    role: 'Роль',
    account: 'Учётная запись',
    time: 'Время',
    action: 'Действие',
    actionCount: 'Всего действий',
    writtenOffQuantity: 'Списано, шт.',
  },
  actions: {
    create: 'Добавлено',
    edit: 'Изменено',
    discount_applied: 'Ценник наклеен',
    sold_out: 'Распродано',
    remove: 'Снято',
    delete: 'Удалено',
  },
  roles: { admin: 'Администратор сети', manager: 'Управляющий', worker: 'Сотрудник' },
  accounts: { active: 'Активна', deactivated: 'Отключена' },
};

export const REPORT_TEXTS: Record<Language, ReportTexts> = { en: ENGLISH, ru: RUSSIAN };
