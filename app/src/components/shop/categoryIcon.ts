import type {Category} from '@credit-book/core';
import type {IconName} from '../Icon';

export const categoryIcon: Record<Category, IconName> = {
  grocery: 'local-grocery-store',
  bakery: 'bakery-dining',
  butcher: 'kebab-dining',
  produce: 'eco',
  pharmacy: 'local-pharmacy',
  restaurant: 'restaurant',
  cafe: 'local-cafe',
  laundry: 'local-laundry-service',
  hardware: 'handyman',
  stationery: 'menu-book',
  electronics: 'devices',
  clothing: 'checkroom',
  other: 'storefront',
};
