import { StoreSwitchScreen } from '../features/home/StoreSwitchScreen';
import { ItemDetailScreen } from '../features/items/ItemDetailScreen';
import { ItemsScreen } from '../features/items/ItemsScreen';
import { TagsScreen } from '../features/tags/TagsScreen';
import { MainStack } from './main-stack';

export type DailyParamList = {
  ItemDetail: { cardId: string };
  Items: undefined;
  StoreSwitch: undefined;
  Tags: undefined;
};

export const dailyScreens = (
  <MainStack.Group>
    <MainStack.Screen name="ItemDetail" component={ItemDetailScreen} />
    <MainStack.Screen name="Items" component={ItemsScreen} />
    <MainStack.Screen name="StoreSwitch" component={StoreSwitchScreen} />
    <MainStack.Screen name="Tags" component={TagsScreen} />
  </MainStack.Group>
);
