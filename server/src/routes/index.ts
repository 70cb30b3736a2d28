import { authRoutes } from './auth';
import { cardImportRoutes } from './card-import';
import { chainRoutes } from './chains';
import { healthRoutes } from './health';
import { hubRoutes } from './hub';
import { reportRoutes } from './reports';
import type { RoutePlugin } from './route-plugin';
import { statisticsRoutes } from './statistics';
import { subscriptionRoutes } from './subscription';
import { syncRoutes } from './sync';
import { termRoutes } from './terms';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  // Accounts
  chainRoutes,
  authRoutes,

  // Store data
  syncRoutes,
  termRoutes,
  hubRoutes,

  // Back office
  reportRoutes,
  statisticsRoutes,
  cardImportRoutes,
  subscriptionRoutes,

  // Operations
  healthRoutes,
];
