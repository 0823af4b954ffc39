/** The icon, unit and price decimals of each `MarketSymbol`. */
export const SYMBOLS = {
  USD: { icon: 'logo-usd', unit: 'USD', decimalCount: 4 },
  EUR: { icon: 'logo-euro', unit: 'EUR', decimalCount: 4 },
  cattle: { icon: 'cow', unit: 'arroba', decimalCount: 2 },
  soy: { icon: 'seed', unit: 'bag', decimalCount: 2 },
  corn: { icon: 'corn', unit: 'bag', decimalCount: 2 },
  coffee: { icon: 'coffee', unit: 'bag', decimalCount: 2 },
};
