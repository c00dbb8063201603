import { fold } from './text';

/** The rows of the `parishes` table, here so that forms work offline. */
export const PARISHES = [
  'Clarendon',
  'Hanover',
  'Kingston',
  'Manchester',
  'Portland',
  'St Andrew',
  'St Ann',
  'St Catherine',
  'St Elizabeth',
  'St James',
  'St Mary',
  'St Thomas',
  'Trelawny',
  'Westmoreland',
] as const;

type Parish = (typeof PARISHES)[number];

const TOWNS: Record<Parish, string[]> = {
  Clarendon: ['May Pen', 'Chapelton', 'Lionel Town'],
  Hanover: ['Lucea', 'Hopewell', 'Green Island', 'Negril'],
  Kingston: ['Downtown', 'Port Royal'],
  Manchester: ['Mandeville', 'Christiana', 'Porus'],
  Portland: ['Port Antonio', 'Buff Bay'],
  'St Andrew': [
    'New Kingston',
    'Half Way Tree',
    'Liguanea',
    'Constant Spring',
    'Stony Hill',
    'Papine',
    'Irish Town',
  ],
  'St Ann': ['Ocho Rios', 'Runaway Bay', "St Ann's Bay", 'Discovery Bay', "Brown's Town"],
  'St Catherine': ['Spanish Town', 'Portmore', 'Old Harbour', 'Linstead', 'Bog Walk'],
  'St Elizabeth': ['Black River', 'Santa Cruz', 'Treasure Beach'],
  'St James': ['Montego Bay', 'Rose Hall', 'Ironshore'],
  'St Mary': ['Port Maria', 'Oracabessa', 'Annotto Bay'],
  'St Thomas': ['Morant Bay', 'Yallahs'],
  Trelawny: ['Falmouth', 'Duncans'],
  Westmoreland: ['Savanna-la-Mar', 'Negril', 'Bluefields'],
};

/** Nicknames and common misspellings. */
const ALSO_WRITTEN: Record<string, string[]> = {
  Kingston: ['Kgn'],
  'Montego Bay': ['MoBay'],
  'Ocho Rios': ['Ochi', 'Ochie'],
  'Old Harbour': ['Old Harbor'],
  'Port Antonio': ['Porti', 'Portie'],
  'Savanna-la-Mar': ['Sav', 'Sav-la-Mar', 'Savannah-la-Mar'],
  'St Andrew': ['St Andrews'],
  'St Ann': ['St Anns', 'St Anne'],
  'St Catherine': ['St Catherines', 'St Cathrine'],
  'St Elizabeth': ['St Bess'],
  'St Mary': ['St Marys'],
  Trelawny: ['Trelawney'],
  Westmoreland: ['Westmorland'],
};

const LONGEST_NAME_WORDS = 3;
const FILLER = /^(jamaica|ja|jm|w|i|wi|parish|of|and|or|p|o|po)?$/;

export interface Place {
  /** More than one where the words leave it open, as "Negril" does. */
  parishes: Parish[];
  town: string | null;
}

function placeWords(typed: string): string[] {
  return fold(typed)
    .replace(/\bsaint\b/g, 'st')
    .split(/[^a-z]+/)
    .filter((word) => !FILLER.test(word));
}

const PLACES = new Map<string, Place>(
  [...PARISHES, ...Object.values(TOWNS).flat()].flatMap((name) => {
    const parishes = PARISHES.filter((parish) => parish === name || TOWNS[parish].includes(name));
    const place = { parishes, town: parishes[0] === name ? null : name };
    return [name, ...(ALSO_WRITTEN[name] ?? [])].map((written): [string, Place] => [
      placeWords(written).join(''),
      place,
    ]);
  }),
);

/** An address ends with its places, so "Manchester Road" and "Portland, Oregon" name none. */
function placesEnding(words: string[]): Place[] {
  for (let length = Math.min(LONGEST_NAME_WORDS, words.length); length > 0; length--) {
    const place = PLACES.get(words.slice(-length).join(''));
    if (place) return [...placesEnding(words.slice(0, -length)), place];
  }
  return [];
}

/** Reads a parish, a town or an address as people write them. */
export function findPlace(typed: string): Place {
  const places = placesEnding(placeWords(typed.slice(-120)));
  const town = places.find((place) => place.town);
  // Much of St Andrew has a Kingston address.
  const isUptown = town?.parishes[0] === 'St Andrew';
  const named = places.filter(
    (place) => !place.town && !(isUptown && place.parishes[0] === 'Kingston'),
  );
  const parishes = (named.length ? named : places.filter((place) => place.town)).flatMap(
    (place) => place.parishes,
  );
  return { parishes: [...new Set(parishes)], town: town?.town ?? null };
}
