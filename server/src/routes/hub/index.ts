import { Hub } from '../../realtime/hub';
import type { RoutePlugin } from '../route-plugin';

export const hubRoutes: RoutePlugin = async (app) => {
  const hub = new Hub(app.dependencies, app.log);
  app.addHook('preClose', () => hub.stop());

  app.get('/hub', { websocket: true, config: { acceptsQueryToken: true } }, (socket, request) =>
    hub.accept(socket, request.authentication),
  );
};
