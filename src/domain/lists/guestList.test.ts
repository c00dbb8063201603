import fc from 'fast-check';
import { guests as guestWords } from '../../i18n/en/guests';
import { lists as listWords } from '../../i18n/en/lists';
import { answerForm, GUEST_SIDES, guestForm } from '../guests';
import { decodeList } from './csv';
import { guestsAsCsv } from './guestExport';
import { guestList } from './guestList';
import { layOut, withColumnAs } from './layout';
import { readRows } from './reader';

const couple = { partnerNames: ['Simone Hall', 'Marcus'], bride: 'shared' };
const read = (text, kind = guestList([], couple)) => readRows(kind, layOut(kind, text));
const brief = (text) => {
  const { rows, problems } = read(text);
  return [
    ...rows.map(({ row }) =>
      [row.name, row.email, row.phone, row.allowance].filter(Boolean).join('|'),
    ),
    ...problems.map(({ line, code }) => `${line} ${code}`),
  ];
};

test.each([
  'Name,Email,Seats\nZoë Blake,zoe@example.com,2\nMass Joe,,1',
  '\ufeffsep=;\r\nSimone & Marcus;;\r\n;;\r\nNo. of people;E-mail;Invitee\r\n2;ZOE@example.com;Zoe\u0308 Blake\r\n;n/a;Mass Joe\r\n3;;TOTAL',
  'guestName, partySize, emailAddress\r "Zoë Blake" , two, Zoë <zoe@example.com>\rMass\u00a0 Joe, 1.0, -',
  "#,Given name,Surname,Contact,Plus one?,Table\nBride's side,,,,,\n1,Zoë,Blake,zoe@example.com,Yes,7\n2,Mass Joe,,,no,3\n3,,,,,",
  'Household,Adults,Kids,Mail\nZoë Blake,1,1,zoe@example.com\nHousehold,Adults,Kids,Mail\nMass Joe,1,0,',
  'Who,Guests,Email\nZoë Blake +1,,zoe@example.com\nMass Joe,1,',
  '```\n| Name | Email | +1 |\n| --- | --- | --- |\n| Zoë Blake | zoe@example.com | Dane Hill |\n| Mass Joe | | |\n```',
  'April 2027\n\n1\tZoë\tBlake\t2\tzoe@example.com\n2\tMass\tJoe',
  'Guest list:\n• Zoë Blake (2) - zoe@example.com\n• *Mass Joe*\nTotal: 3',
  '1 Zoë Blake   zoe@example.com 2\n2 Mass Joe    1',
  'Name,Best email or phone,Number in party\nZoë Blake,zoe@example.com,2\nMass Joe,,',
  'Zoë Blake, 2, zoe@example.com\nMass Joe',
  'Zoë Blake zoe@example.com 2\nMass Joe 1',
  'Dr\tZoë\tBlake\tzoe@example.com\t14\t2\nMr\tMass\tJoe\t\t12\t1',
  'Name,Email,Guest limit,,Name,Email,Guest limit\nZoë Blake,zoe@example.com,2,,Mass Joe,,1',
  "Bride's side,,,Groom's side\nZoë Blake,2,zoe@example.com,Mass Joe,1",
  'Name,Partner first name,Email\nZoë Blake,Dane,zoe@example.com\nMass Joe,,',
  'Name,,Email,Seats\nFirst,Last,,\nZoë,Blake,zoe@example.com,2\nMass,Joe,,1',
  'Guests,Adults,Kids\n3,2,1\n\nName,Email,Seats\nZoë Blake,zoe@example.com,2\nMass Joe,,1',
  'Name,Email,Seats\nTable 1\nZoë Blake,zoe@example.com,2\nMass Joe,,1\n\nAttending,,2\nDeclined,,1',
])('one list, however it is kept: %j', (text) => {
  expect(brief(text)).toEqual(['Zoë Blake|zoe@example.com|2', 'Mass Joe|1']);
});

test.each([
  ['3) Dane Hill +1 876 555 0142', 'Dane Hill|+18765550142|1'],
  ['- [x] Dane Hill +1 555-0142', 'Dane Hill|+18765550142|2'],
  ['Dane Hill +2 (876) 555-0142', 'Dane Hill|+18765550142|3'],
  ['Dane Hill (+1), cell: +44 20 7946 0321', 'Dane Hill|+442079460321|2'],
  ['Dane Hill, Jr., MD', 'Dane Hill, Jr., MD|1'],
  ['Dane Hill plus one', 'Dane Hill|2'],
  ['Dane Hill & guest', 'Dane Hill|2'],
  ['Dane Hill (no plus one)', 'Dane Hill|1'],
  ['Dane Hill - no +1', 'Dane Hill|1'],
  ['Dane Hill +1?', '2 cell_plus_one:Dane Hill +1?'],
  ['Dane Hill w/ guest', 'Dane Hill|2'],
  ['Dane Hill +1 and 2 kids', 'Dane Hill|4'],
  ['[05/01/2027, 8:14 PM] Pat: Dane Hill +1', 'Dane Hill|2'],
  ['The Hills - 2 adults, 3 kids', 'The Hills|5'],
  ['The Hills (family of 5)', 'The Hills|5'],
  ['Bev & Carl', 'Bev & Carl|2'],
  ['Bev (aunt) and Carl Hill +1', 'Bev (aunt) and Carl Hill|3'],
  ['Bev + Carl + 2 kids', 'Bev + Carl|4'],
  ['Bev & Carl & guest', 'Bev & Carl|3'],
  ['Bev, Carl, and Dee Hill', 'Bev, Carl, and Dee Hill|3'],
  ['Bev and her parents', 'Bev and her parents|3'],
  ['Hill, Mr & Mrs', 'Hill, Mr & Mrs|2'],
  ['Bev n Carl', 'Bev n Carl|2'],
  ['Bev with Carl', 'Bev with Carl|2'],
  ['Bev (+ Carl)', 'Bev (+ Carl)|2'],
  ['Bev +1 (Carl)', 'Bev (Carl)|2'],
  ['Bev and Carl and their 2 children', 'Bev and Carl|4'],
  ['Carl, wife and 2 kids', 'Carl, wife|4'],
  ['Carl & wife & son', 'Carl & wife & son|3'],
  ['The Hills (four)', 'The Hills|4'],
  ['4 x Hills', 'Hills|4'],
  ['Bev & Carl (1)', 'Bev & Carl|1'],
  ['Dane - friend of Bev and Carl', 'Dane - friend of Bev and Carl|1'],
  ['Bev & family (5)', 'Bev & family|5'],
  ['Bev & family', '2 cell_uncounted:Bev & family'],
  ['Hill, Bev & Carl', '2 cell_uncounted:Hill, Bev & Carl'],
  ["Bev & Carl's son", "2 cell_uncounted:Bev & Carl's son"],
  ['The Hills x4', 'The Hills|4'],
  ['Hill, Mr & Mrs – 2', 'Hill, Mr & Mrs|2'],
  ['"Tallman" Hill', '"Tallman" Hill|1'],
  ["Dane Hill - Simone's side", "Dane Hill - Simone's side|1"],
  ['Dane Hill 555-014', '2 cell_stray_number:Dane Hill 555-014'],
  ['Dane Hill, dane.example.com', '2 cell_email:dane.example.com'],
  ['Dane Hill +12', '2 cell_allowance:13'],
  ['Dane Hill, Pat Hill, Roy Hill', '2 row_several_guests'],
  ['dane@example.com', '2 cell_no_name'],
])('the note %j', (note, expected) => {
  expect(brief(`Mass Joe\n${note}\nMiss Lou`).filter((row) => !row.startsWith('M'))).toEqual([
    expected,
  ]);
});

test('a bad row is named by the row that a spreadsheet shows, and the others are kept', () => {
  const rows = [
    '"Zoë\nBlake",,1',
    '',
    'Dane,020 7946 0321,1',
    'Hill, Pat,,1',
    'Roy,,2-3',
    'Lou,,0',
    'zoe blake,,2',
  ];
  expect(brief(['Name,Mobile,Seats', ...rows].join('\n'))).toEqual([
    'Zoë Blake|1',
    '4 cell_phone:020 7946 0321',
    '5 row_too_wide',
    '6 cell_count:2-3',
    '7 cell_allowance:0',
    '8 row_repeated:2',
  ]);
});

test.each([
  ['Name,Surname\nLeeann,Lee\nDane Hill,Hill', ['Leeann Lee|1', 'Dane Hill|1']],
  ['Dane\tCousin\t2\nPat\tWork\t1', ['Dane|2', 'Pat|1']],
  ['Aunt\tLou\t2\nUncle\tRoy\t1', ['Aunt Lou|2', 'Uncle Roy|1']],
])('a surname is neither dropped nor made up: %j', (text, expected) => {
  expect(brief(text)).toEqual(expected);
});

test.each([
  'Name,Seats\nAnn Lee,2\nRoy,1\n\nCollege crew\nEmail,Guest,Phone\nzoe@example.com,Zoë,',
  'Name,Seats,Phone,Side\nAnn Lee,2,,\nRoy,1,,\nEmail,Name\nzoe@example.com,Zoë',
  'Household,Table\nAnn Lee +1,Top\nRoy,Top\n\nFirst name,Surname,Email\nZoë,,zoe@example.com',
])('each table of a paste is read under its own headings: %j', (text) => {
  expect(brief(text)).toEqual(['Ann Lee|2', 'Roy|1', 'Zoë|zoe@example.com|1']);
});

test.each([
  ['Ann\t555-0101\nRoy\t555-0102', ['Ann|+18765550101|1', 'Roy|+18765550102|1']],
  ['Ann\t2\nRoy\t1', ['Ann|2', 'Roy|1']],
  ['Guest list\nAnn +1\nRoy', ['Ann|2', 'Roy|1']],
  ['Simone & Marcus\nSeagrape Lawn\n17 April\nAttending\t4\nDeclined\t2', []],
])('people above the first headings are read, and a title is not: %j', (above, people) => {
  expect(brief(`${above}\n\nName\tSeats\nZoë\t2`)).toEqual([...people, 'Zoë|2']);
});

test.each([
  ['Title,First,Last\nMr & Mrs,Dane,Hill\nDr,Ann,Lee', ['Mr & Mrs Dane Hill|2', 'Ann Lee|1']],
  ['Mr & Mrs\tDane\tHill\nDr\tAnn\tLee', ['Mr & Mrs Dane Hill|2', 'Ann Lee|1']],
  [
    'Name,Partner name,Child 1,Child 2\nDane,Bev,Cy,Di\nAnn,,Ed,\nRoy,,,',
    ['Dane|4', 'Ann|2', 'Roy|1'],
  ],
])('each person that a row names has a seat: %j', (text, expected) => {
  expect(brief(text)).toEqual(expected);
});

test.each(['555-0101 (WhatsApp)', 'Cell: 555-0101'])('%j is a phone number', (cell) => {
  expect(brief(`Name,Phone\nAnn,${cell}`)).toEqual(['Ann|+18765550101|1']);
});

test('a row of words that could be headings is still a row', () => {
  const rows = ['Guest,,,Attending,', 'Pat,Family,Email,Confirmed,', 'Roy,,,,2'];
  expect(brief(['Name,Group,Sent by,RSVP,Seats', ...rows].join('\n'))).toEqual([
    'Guest|1',
    'Pat|1',
    'Roy|2',
  ]);
});

test("changing how one table's column is read leaves the other table alone", () => {
  const kind = guestList();
  const layout = layOut(kind, 'Name,Notes\nAnn,Miss Ann\nGuest,Seats\nRoy,2');
  const { rows } = readRows(kind, withColumnAs(layout, 1, 'name'));
  expect(rows.map(({ row }) => row.name)).toEqual(['Miss Ann', 'Roy']);
});

test('those who declined may be listed with no seats, and a couple is not counted twice', () => {
  const rows = ['Ann,0,,No', 'Bev & Carl,0,,Declined', 'Mr & Mrs Hill,,Yes,', 'Roy,0,,Yes'];
  expect(brief(['Name,Seats,Plus one,RSVP', ...rows].join('\n'))).toEqual([
    'Ann|1',
    'Bev & Carl|2',
    'Mr & Mrs Hill|2',
    '5 cell_allowance:0',
  ]);
});

test.each([
  "Name\tWill you attend?\nA\tYes, I'll be there\nB\tDeclines with regret\nC\tNo reply",
  'Name\tRSVP\nA\t✔️\nB\tNo, sorry\nC\tNot yet',
  'Name\tRSVP\nA\t✅ Yes\nB\tUnable to attend\nC\t',
  'A - confirmed\nB (not coming)\nC',
])('replies are read as people word them: %j', (text) => {
  expect(read(text).rows.map(({ row }) => [row.name, row.attending])).toEqual([
    ['A', true],
    ['B', false],
    ['C', null],
  ]);
});

test('a guest is already there only if name and email both match', () => {
  const kind = guestList([{ name: "Zoë O'Hara", email: 'zoe@example.com' }]);
  const { rows } = read("ZOE O’HARA\tZoe@example.com\nZoë O'Hara\t\nPat\tzoe@example.com", kind);
  expect(rows.map(({ known }) => known)).toEqual([true, false, false]);
});

test('"Bride" is nobody\'s side until the couple say whose', () => {
  const text = "Name,Side\nA,Bride\nB,Groom's side\nC,Simone's family\nD,Both";
  const sides = (bride) =>
    read(text, guestList([], { ...couple, bride })).rows.map(({ row }) => row.side);
  expect(sides('shared')).toEqual(['shared', 'shared', 'partnerA', 'shared']);
  expect(sides('partnerB')).toEqual(['partnerB', 'partnerA', 'partnerA', 'shared']);
});

test('a list past a limit, empty or not UTF-8 is refused whole', () => {
  const names = (count) => Array.from({ length: count }, (_, n) => `Cousin ${n}`).join('\n');
  expect(read(`Name\n${names(2000)}`).rows).toHaveLength(2000);
  expect(() => read(names(2001))).toThrow('list_too_long:2,000');
  expect(() => read('a'.repeat(2 * 1024 * 1024 + 1))).toThrow('list_too_large:2');
  expect(() => read('a,'.repeat(300))).toThrow('list_too_wide');
  expect(() => read('Name,Email\n')).toThrow('list_empty');
  expect(() => decodeList(Buffer.from('Zoë Blake', 'latin1'))).toThrow('list_not_utf8');
});

describe('export', () => {
  const words = {
    heading: (field) => listWords.fields[field],
    side: (side) => couple.partnerNames[GUEST_SIDES.indexOf(side)] ?? guestWords.shared,
    status: (status) => guestWords.statuses[status],
  };
  const pieces = [
    ...'=+-@\'",;|:é😀',
    'Ann Lee',
    'Total',
    'Name',
    '1. x',
    'x +1',
    'n/a',
    'a@example.com',
    '555-0142',
  ];
  const awkward = (...more) =>
    fc.string({ unit: fc.constantFrom(...pieces, ...more), minLength: 1, maxLength: 5 });
  const anyGuest = fc
    .record({
      name: awkward(),
      email: fc.constantFrom('', 'ann@example.com', '+ann@example.com'),
      phone: fc.constantFrom('', '555-0142', '+44 20 7946 0321', '+1 212 555 0142'),
      side: fc.constantFrom(...GUEST_SIDES),
      allowance: fc.integer({ min: 3, max: 10 }),
      answer: fc.constantFrom('attending', 'declined', 'none'),
      partyCount: fc.integer({ min: 1, max: 3 }),
      dietary: awkward(' ', '\n', '\t'),
    })
    .map((typed) => ({ ...guestForm.parse(typed), ...answerForm.parse(typed) }));
  const anyGuests = fc.uniqueArray(anyGuest, { minLength: 1, selector: guestList().keyOf });

  test('followed by import changes nothing', () => {
    fc.assert(
      fc.property(anyGuests, (guests) => {
        const file = Buffer.from(guestsAsCsv(guests, words));
        const { rows, problems } = read(decodeList(file), guestList(guests, couple));
        expect(problems).toEqual([]);
        expect(rows.map(({ known }) => known)).toEqual(guests.map(() => true));
        expect(new Set(rows.map(({ row }) => row))).toEqual(new Set(guests));
      }),
    );
  });

  test('keeps a formula as text', () => {
    const guest = {
      name: '=SUM(A1)',
      email: null,
      phone: '+442079460321',
      side: 'partnerB',
      allowance: 2,
      attending: true,
      party_count: 1,
      dietary: '@home',
    };
    expect(guestsAsCsv([guest], words).split('\r\n')[1]).toBe(
      `"'=SUM(A1)",,"'+442079460321",Marcus,2,Attending,1,"'@home"`,
    );
  });
});
