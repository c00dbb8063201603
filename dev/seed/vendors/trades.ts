import type { VendorCategory } from '@/types/catalogue';
import { list } from './words';

interface Trade {
  /** In J$ thousands. */
  prices: [number, number];
  names: string[];
  offers: string[];
  details: string[];
  praise: string[];
}

// prettier-ignore
export const TRADES: Record<VendorCategory, Trade> = {
  venue: {
    prices: [100, 900],
    names: list('{plant} Gardens, {plant} Grove, {plant} Ridge, {plant} House, {mood} Cove, {mood} Terrace, Villa {her}, {mood} Pavilion'),
    offers: ['A private beach near {town}, with a deck that seats {guests}.', 'A garden of old fruit trees, with a gazebo and room for {guests}.', 'A stone house in the hills above {town}, for up to {guests} guests.', 'A riverside lawn for {guests}, ten minutes from {town}.', 'An airy hall and rooftop terrace for {guests}.'],
    details: ['There is full cover if it rains.', 'Tables, chairs and a standby generator are included.', 'Bring your own caterer, with no corkage.', 'The couple stay the night free.', 'There is parking, and step-free access throughout.'],
    praise: ['It poured at four and they had everyone under cover in ten minutes.', 'The view at sunset was all the décor we needed.', 'The grounds were spotless, and Grandma got around easily.', 'We had the whole place to ourselves.'],
  },
  catering: {
    prices: [350, 1200],
    names: list("{family}'s Kitchen, {plant} Catering, Chef {first} {family}, {mood} Feasts, Aunt {her}'s Pot, The {plant} Table"),
    offers: ['Curry goat, mannish water and rice and peas for up to {guests}.', 'Jerk chicken and pork, cooked over pimento wood at your venue.', 'Three plated courses, from escovitch snapper to oxtail.', 'Ital and vegan menus, from farms around {town}.', 'A seafood buffet with bammy and festival.'],
    details: ['Servers, plates and cutlery are included.', 'A tasting for two is free.', 'We cook separately for allergies.', 'Add a rum punch bar or late-night soup.'],
    praise: ['People went back three times for the curry goat.', 'Everyone was served hot food within half an hour.', 'They took real care over our vegan guests.', 'Even my mother approved of the oxtail.'],
  },
  music: {
    prices: [40, 300],
    names: list('DJ {first} {family}, {mood} Sounds, {mood} Entertainment, {family} Brothers Music, {plant} Rhythms, {mood} Sessions'),
    offers: ['Reggae, soca and dancehall, with an MC to keep the evening moving.', 'Steel pan for the ceremony and a DJ for the reception.', 'A live band playing ska, rocksteady and lovers rock.', 'Saxophone or violin for the aisle, then a selector until late.', 'Mento for the cocktail hour, and oldies after dinner.'],
    details: ['We bring speakers, lights and microphones for the toasts.', 'We will learn your first dance.', 'Clean versions only, unless you say otherwise.', 'Send us your must-play list.'],
    praise: ['The dance floor was full until the lights came on.', 'They had the elders and the cousins dancing together.', 'Our first dance sounded just right.', 'Every toast could be heard at the back.'],
  },
  cake: {
    prices: [25, 150],
    names: list("Cakes by {her}, {her}'s Bakehouse, {plant} Cake Studio, {mood} Bakes, Sugar & {plant}, {family} Pâtisserie"),
    offers: ['Traditional black cake, with fruit soaked in rum and wine.', 'Buttercream tiers in coconut, passion fruit or vanilla.', 'Fondant cakes with handmade sugar flowers.', 'A cutting cake and cupcakes for up to {guests}.'],
    details: ['We deliver and set up around {town}.', 'Slices can be boxed for family abroad.', 'Eggless and gluten-free tiers are no trouble.', 'Order a tasting box of four flavours.'],
    praise: ["The black cake tasted like my grandmother's.", 'It stood through a hot afternoon without a lean.', 'Guests thought the sugar flowers were real.', 'Not one slice was left.'],
  },
  decor: {
    prices: [100, 1000],
    names: list('{mood} Décor, {plant} & Lace, Designs by {her}, {family} Event Styling, {mood} Drapes & Lights'),
    offers: ['Arches, draping and table settings in your colours.', 'Fairy lights, lanterns and chandeliers for outdoor receptions.', 'Bamboo, wicker and linen, for a relaxed island look.', 'Full styling for up to {guests}, from the aisle to the head table.'],
    details: ['We set up in the morning and clear the same night.', 'See a sample table before you decide.', 'Chairs, linens and signs can be hired separately.'],
    praise: ['We hardly recognised the church hall.', 'It looked just like the pictures we had sent.', 'The lights came on at dusk and everyone gasped.'],
  },
  makeup: {
    prices: [12, 60],
    names: list('Faces by {her}, {her} {family} Beauty, {mood} Glow, {plant} Bridal Beauty, Glam by {her}'),
    offers: ['Soft, natural makeup for every skin tone.', 'Airbrush makeup that lasts through heat and happy tears.', 'Makeup and hair, including locs, braids and natural curls.', 'Full glam for the bride and up to eight bridesmaids.'],
    details: ['A trial is included.', 'We come to your home or hotel, however early.', 'Lashes and a touch-up kit are included.'],
    praise: ['It lasted from morning to the last dance.', 'I still looked like myself, only rested.', 'Six of us were ready with time to spare.'],
  },
  planner: {
    prices: [80, 500],
    names: list('{mood} Weddings, {her} {family} Events, {plant} Occasions, Planned by {her}, {family} & {family} Planning'),
    offers: ['Full planning, from the first budget to the last dance.', 'Coordination for the final month and the day itself.', 'Destination weddings around {town}, with rooms and transfers for guests.', 'Elopements and small weddings, arranged within weeks.'],
    details: ['We help with the licence paperwork.', 'Every plan comes with a rain plan.', 'Two coordinators stay until the end.'],
    praise: ['We started on time, which nobody thought possible.', 'They kept us inside our budget.', 'Whatever went wrong, we never heard about it.'],
  },
  minister: {
    prices: [15, 50],
    names: list('Rev. {first} {family}, Pastor {first} {family}, {mood} Ceremonies, Vows with {first}'),
    offers: ['A marriage officer for church, beach or garden ceremonies.', 'Civil and religious ceremonies, written around your story.', 'Warm, short ceremonies anywhere near {town}.', 'Christian weddings, with counselling beforehand if you wish.'],
    details: ['A rehearsal is included.', 'You are welcome to write your own vows.', 'Witnesses can be arranged for visitors.'],
    praise: ['The ceremony had us laughing and crying.', 'The paperwork was explained step by step.', 'It felt as if they had known us for years.'],
  },
  florist: {
    prices: [100, 1000],
    names: list("{plant} Florals, {her}'s Flower Shop, {mood} Blooms, Stem & {plant}, {family} Flowers"),
    offers: ['Bouquets and buttonholes of orchids, anthuriums and ginger lilies.', 'Roses and greenery, grown in the hills.', 'Bold tropical arches and centrepieces.', 'Loose, garden-style flowers, cut the day before.'],
    details: ['We move the ceremony flowers to the reception.', 'Delivery around {town} is free.', 'Your bouquet can be pressed and framed afterwards.'],
    praise: ['My bouquet was still fresh three days later.', 'The arch is in every one of our favourite photos.', 'They matched our colours exactly.'],
  },
  photographer: {
    prices: [90, 500],
    names: list('{first} {family} Photography, {mood} Pictures, {mood} Lens, {family} Photo & Film, {plant} Studios'),
    offers: ['Candid coverage, from getting ready to the last dance.', 'Photos and video, with drone views of your venue.', 'Bright, classic portraits and relaxed family groups.', 'Film and digital, for small weddings around {town}.'],
    details: ['Your gallery is ready in four weeks.', 'An engagement session is included.', 'We can stream the ceremony for family abroad.'],
    praise: ['They caught moments that we had missed.', 'We hate posing, and still love every picture.', 'The previews came before our honeymoon ended.'],
  },
  other: {
    prices: [20, 250],
    names: list("{mood} Limousines, {family}'s Classic Cars, {him}'s Shuttle Service, {plant} Coaches, {mood} Rides"),
    offers: ['A ribboned car for the couple and a bus for the guests.', 'Airport transfers and wedding-day transport around {town}.', 'Vintage and modern cars, each with a chauffeur.'],
    details: ['Every vehicle is air-conditioned.', 'Waiting time is included.', 'We make a late run back to the hotels.'],
    praise: ['The driver was early, and the car gleamed.', 'Forty relatives got there and back with no fuss.', 'They knew a way round the traffic.'],
  },
};
