export const VENDOR_SORTS = ['best', 'rating', 'priceLow', 'priceHigh'] as const;
