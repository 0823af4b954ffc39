const SALE_CATEGORIES = ['cattle_sale', 'grain_sale'];
const COST_CATEGORIES = ['feed', 'seed_fertilizer', 'veterinary', 'fuel', 'labour', 'machinery', 'lease', 'taxes'];
const GENERAL_CATEGORIES = ['personal', 'own_transfer', 'other'];

/** The icon of each `CashBookCategory`. */
export const CASH_BOOK_ICONS = {
  cattle_sale: 'cow',
  grain_sale: 'corn',
  feed: 'sack',
  seed_fertilizer: 'sprout',
  veterinary: 'medkit-outline',
  fuel: 'gas-station',
  labour: 'hammer-outline',
  machinery: 'tractor-variant',
  lease: 'map-outline',
  taxes: 'business-outline',
  personal: 'person-outline',
  own_transfer: 'swap-horizontal-outline',
  other: 'ellipsis-horizontal',
  investment: 'trending-up',
  consortium: 'people-outline',
  hedge: 'analytics-outline',
  reversal: 'arrow-undo-outline',
  unclassified: 'pricetags-outline',
};

/** Returns every `AnnotationCategory`, the likeliest for the amount's direction first. */
export function listCategories(amountCents) {
  return amountCents > 0
    ? [...SALE_CATEGORIES, ...GENERAL_CATEGORIES, ...COST_CATEGORIES]
    : [...COST_CATEGORIES, ...GENERAL_CATEGORIES, ...SALE_CATEGORIES];
}
