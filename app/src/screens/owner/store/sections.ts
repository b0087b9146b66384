import type {StoreSection} from '@/services/storeDrafts';

export const SECTION_ROUTES = {
  about: 'StoreAbout',
  logo: 'StoreLogo',
  location: 'StoreLocation',
  hours: 'StoreHours',
  terms: 'StoreTerms',
  payments: 'StorePayments',
} as const satisfies Record<StoreSection | 'payments', string>;

export type SectionName = keyof typeof SECTION_ROUTES;
