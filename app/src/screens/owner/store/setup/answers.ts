import type {PickedSpot, StoreDetails} from '@credit-book/core';

export type ShopAnswer = Pick<StoreDetails, 'name' | 'category'>;
export type PlaceAnswer = Pick<StoreDetails, 'addressText' | 'phone'> & {
  spot: PickedSpot;
};
