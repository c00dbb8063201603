/** Those that the rest of the demo mentions: name, category, town, parish, prices in J$ thousands, and description. */
// prettier-ignore
export const NAMED_VENDORS = [
  ['Pimento Hill', 'venue', 'Ocho Rios', 'St Ann', 300, 750,
    'A hillside house above Ocho Rios, with a lawn for 180 and a covered verandah in case of rain.'],
  ['Seagrape Lawn', 'venue', 'Runaway Bay', 'St Ann', 250, 600,
    'Say your vows on the sand, then dine on the lawn behind it. We seat 140 and host one wedding a day.'],
  ["Miss Dawn's Oven", 'cake', "St Ann's Bay", 'St Ann', 25, 120,
    'Black cake from fruit soaked for a year, or coconut and vanilla tiers. Tastings are on Saturdays.'],
  ['Petal & Palm', 'florist', 'Ocho Rios', 'St Ann', 100, 450,
    'Bouquets, arches and table flowers from island growers: orchids, ginger lilies and anthuriums.'],
  ['Bassline Nights', 'music', 'Runaway Bay', 'St Ann', 40, 180,
    'A selector, an MC and our own sound, from ska for the elders to dancehall after the cake.'],
  ['Golden Hour Studio', 'photographer', 'Montego Bay', 'St James', 120, 420,
    'Two photographers for the whole day, a preview within the week, and an album to send abroad.'],
] as const;
