import { authRoutes } from './auth';
import { chainRoutes } from './chains';
import { healthRoutes } from './health';
import { hubRoutes } from './hub';
import type { RoutePlugin } from './route-plugin';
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

  // Operations
  healthRoutes,
];
