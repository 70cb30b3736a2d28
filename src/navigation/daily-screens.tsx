import { MainStack } from './main-stack';

export type DailyParamList = {
  ItemDetail: { cardId: string };
  Items: undefined;
  Tags: undefined;
};

export const dailyScreens = <MainStack.Group>{null}</MainStack.Group>;
