import { MainStack } from './main-stack';

export type AdminParamList = {
  Settings: undefined;
  Staff: undefined;
  Stores: undefined;
  Sections: undefined;
  Subscription: undefined;
  Reports: undefined;
  Insights: undefined;
  CatalogImport: undefined;
};

export const adminScreens = <MainStack.Group>{null}</MainStack.Group>;
