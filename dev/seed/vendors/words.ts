import type { PARISHES } from '@/domain/parishes';

export const list = (words: string): string[] => words.split(/,\s+/);

export const TOWNS: Record<(typeof PARISHES)[number], string[]> = {
  Clarendon: list('May Pen, Chapelton, Lionel Town'),
  Hanover: list('Lucea, Hopewell, Green Island, Negril'),
  Kingston: list('Downtown, Port Royal'),
  Manchester: list('Mandeville, Christiana'),
  Portland: list('Port Antonio, Buff Bay'),
  'St Andrew': list('New Kingston, Half Way Tree, Liguanea, Constant Spring'),
  'St Ann': list("Ocho Rios, Runaway Bay, St Ann's Bay"),
  'St Catherine': list('Spanish Town, Portmore, Old Harbour, Linstead'),
  'St Elizabeth': list('Black River, Santa Cruz, Treasure Beach'),
  'St James': list('Montego Bay, Montego Bay, Rose Hall, Ironshore'),
  'St Mary': list('Port Maria, Oracabessa'),
  'St Thomas': list('Morant Bay, Yallahs'),
  Trelawny: list('Falmouth, Duncans'),
  Westmoreland: list('Savanna-la-Mar, Negril'),
};

export const WOMEN =
  list(`Althea, Annette, Beverley, Camille, Carlene, Chantelle, Claudette, Dahlia,
  Denise, Dionne, Esmé, Faith, Georgia, Hyacinth, Imani, Janelle, Jodi, Kadian, Kerry, Kimone, Latoya,
  Lorna, Marcia, Monique, Nadine, Nicola, Odette, Paulette, Renée, Sasha, Shanice, Simone, Sonia,
  Tamika, Tashana, Verona, Winsome, Yanique, Yvonne, Zoë`);

export const MEN = list(`Adrian, Akeem, Barrington, Calvin, Clive, Damion, Delroy, Devon, Dwayne,
  Errol, Everton, Fabian, Garfield, Howard, Jerome, Kemar, Leroy, Marlon, Neville, Odane, Omar, Ricardo,
  Rohan, Romario, Sheldon, Tevin, Troy, Tyrone, Wayne, Winston`);

/** What each `{slot}` in a name or a sentence is filled from. */
export const SLOTS: Record<string, string[]> = {
  her: WOMEN,
  him: MEN,
  first: [...WOMEN, ...MEN],
  family: list(`Allen, Bailey, Barrett, Beckford, Bennett, Blake, Campbell, Chin, Clarke, Dacosta,
    Douglas, Facey, Forbes, Francis, Gayle, Gordon, Grant, Henriques, Hibbert, Hylton, Lawrence, Lindo,
    Lyn, Maragh, McKenzie, Morgan, Nembhard, Palmer, Powell, Reid, Ricketts, Samuels, Sinclair, Spence,
    Sterling, Tulloch, Walters, Whyte, Williams, Wint`),
  plant:
    list(`Allamanda, Almond, Bamboo, Banyan, Bougainvillea, Breadfruit, Calabash, Cedar, Cinnamon,
    Coconut, Fern, Frangipani, Ginger Lily, Guango, Guava, Heliconia, Hibiscus, Ixora, Jacaranda,
    Jasmine, Lime Tree, Mahoe, Mango, Naseberry, Nutmeg, Oleander, Orchid, Otaheite, Poinciana, Poui,
    Sorrel, Soursop, Star Apple, Sweetsop, Tamarind, Wild Pine`),
  mood: list(`Amber, Barefoot, Blue Lagoon, Cool Breeze, Coral, Daybreak, Doctor Bird, Emerald,
    Evergreen, Firefly, Full Moon, Heartland, High Tide, Honeycomb, Hummingbird, Indigo, Ivory, Jubilee,
    Lantern, Leeward, Mountain Mist, Nightingale, Pelican, Rainbird, Riverstone, Saltwater, Sandpiper,
    Seaglass, Starlight, Sugarcane, Sundown, Swallowtail, Trade Wind, Turquoise, Verandah, Windward`),
  guests: list('60, 80, 100, 120, 150, 180, 200, 250, 300'),
  years: list('five, six, eight, ten, twelve, fifteen, twenty'),
};

export const CLOSINGS = [
  'Based in {town}, and happy to talk on WhatsApp.',
  'A family business in {town} for {years} years.',
  'A deposit holds your date.',
  'Planning from abroad? We can meet by video call.',
  'Weekday weddings cost less.',
  'December and Easter fill first, so ask early.',
  'Come and see us in {town}, by appointment.',
];

/** How a review ends, by its stars. */
// prettier-ignore
export const VERDICTS: Record<number, string[]> = {
  1: ['They changed the price a week before the day.', 'Two hours late, and no apology.'],
  2: ['We had to chase for every answer.', 'Not what we had agreed, though they did refund part.'],
  3: ['Fine on the day, but slow to reply beforehand.', 'Good work, though the extras added up.', 'A late start, but it came together in the end.'],
  4: ['Replies could be a little quicker.', 'Good value for what we paid.', 'One small mix-up, quickly put right.', 'We would book them again.', 'Easy to deal with throughout.'],
  5: ['Worth every dollar.', 'Our families are still talking about it.', 'We planned from Toronto and never had to worry.', 'Book them before someone else does.', 'Kind from the first call to the last.', 'Everything irie!', 'We could not have asked for more.'],
};
