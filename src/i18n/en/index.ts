import { auth } from './auth';
import { cardEdit } from './card-edit';
import { common } from './common';
import { errors } from './errors';
import { home } from './home';
import { catalogImport } from './import';
import { insights } from './insights';
import { items } from './items';
import { more } from './more';
import { reports } from './reports';
import { scan } from './scan';
import { sections } from './sections';
import { settings } from './settings';
import { staff } from './staff';
import { stores } from './stores';
import { subscription } from './subscription';
import { syncStatus } from './sync-status';
import { tags } from './tags';
import { termEntry } from './term-entry';
import { terms } from './terms';
import { today } from './today';
import { validation } from './validation';

export const en = {
  auth,
  cardEdit,
  common,
  errors,
  home,
  catalogImport,
  insights,
  items,
  more,
  reports,
  scan,
  sections,
  settings,
  staff,
  stores,
  subscription,
  syncStatus,
  tags,
  termEntry,
  terms,
  today,
  validation,
};
