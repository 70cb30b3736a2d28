import { authRoutes } from './auth';
import { cardImportRoutes } from './card-import';
import { cardRoutes } from './cards';
import { chainRoutes } from './chains';
import { healthRoutes } from './health';
import { hubRoutes } from './hub';
import { lookupRoutes } from './lookup';
import { mediaRoutes } from './media';
import { reportRoutes } from './reports';
import type { RoutePlugin } from './route-plugin';
import { sectionRoutes } from './sections';
import { statisticsRoutes } from './statistics';
import { storeRoutes } from './stores';
import { subscriptionRoutes } from './subscription';
import { syncRoutes } from './sync';
import { tagRoutes } from './tags';
import { termRoutes } from './terms';
import { userRoutes } from './users';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  // Accounts
  chainRoutes,
  authRoutes,
  userRoutes,
  storeRoutes,

  // Catalog
  sectionRoutes,
  cardRoutes,
  mediaRoutes,
  lookupRoutes,

  // Store data
  syncRoutes,
  termRoutes,
  tagRoutes,
  hubRoutes,

  // Back office
  reportRoutes,
  statisticsRoutes,
  cardImportRoutes,
  subscriptionRoutes,

  // Operations
  healthRoutes,
];
