import { MAX_ALLOWANCE } from '../invitation';
import { looksLikeEmail, looksLikePhone, mostly } from './cells';
import { contentOfColumn } from './guestNotes';
import type { HeadingRule, ListField } from './kind';

const areNumbers = mostly((cell) => /^\d{1,3}\b/.test(cell) && !looksLikePhone(cell));
const areWords = mostly((cell) => /\p{L}/u.test(cell));
const areSingleWords = mostly((cell) => !cell.includes(' '));
const areTitles = mostly((cell) => /^(mrs?|ms|miss|dr|rev|mr\.? (&|and) mrs)\.?$/i.test(cell));
const areTags = mostly((cell) =>
  /^(friends?|family|cousin|aunt|uncle|work|colleague|co-?worker|church|school|neighbou?r|yes|no|y|n|maybe|adult|child)$/i.test(
    cell,
  ),
);
const areAllowances = mostly((cell) => Number(cell) <= MAX_ALLOWANCE);

function areRowNumbers(samples: string[]): boolean {
  return samples.every((cell, index) => Number(cell) > Number(samples[index - 1] ?? 0));
}

export const GUEST_HEADINGS: HeadingRule[] = [
  ['title', /^(title|prefix|salutation)$/],
  ['firstName', /^(guests? )?((first|given|christian|fore) ?names?|first|f ?name)$/],
  ['lastName', /^(guests? )?((last|family|sur) ?names?|last|l ?name)$/],
  [
    'email',
    /^((guests?|contact|primary|personal|home|work|your|their) )?(e ?)?mails?( ?address(es)?| addr| id)?( \d)?( value)?$/,
  ],
  [
    'phone',
    /^((guests?|contact|primary|home|work|your|their) )?((tele|cell)?phone ?|tel ?|mobile ?|mob ?|cell(ular)? ?|whats ?app ?|or )+(numbers?|num|no)?( ?\d)?( value)?$/,
  ],
  [
    'plusOne',
    /^((has|with|bringing|number of) (a )?)?(plus ?(ones?|1s?)|(extra|additional) (guests?|seats?))( allowed| names?| y n)?$/,
  ],
  [
    'plusOne',
    /^(spouses?( (or )?partner)?( name)?|(spouse|partner)s? ((first|full) )?name|guest 2( name)?)$/,
  ],
  ['party', /^((number|no|total|guests) (attending|coming|confirmed)|confirmed (seats|guests))$/],
  ['party', /^(attending|coming|confirmed)$/, areNumbers],
  [
    'allowance',
    /^(guest )?allowance$|^((total|max|maximum) )?((number|num|no) (of |in )?(the )?(guests?|people|persons|seats|party|invited|invitees|household|group|attendees)|seats( allowed| reserved| allocated)?|(party|group|household|family) size|(head|guest|seat|party) ?count|pax|how many.*)$/,
  ],
  [
    'allowance',
    /^((total|max|maximum) )?(guests?|people|persons|party|invited|invitees|invites|attendees|places|qty|quantity|count|size|total|max|allowed|in party)( allowed| invited)?$/,
    areNumbers,
  ],
  [
    'allowance',
    /^(allowed|allotted|allocated|reserved|invited) (guests|seats|people)$|^(guests?|party|seats?) (limit|total|allowance|allocation|allotted|reserved)\b/,
    areNumbers,
  ],
  ['allowance', /^(number|num|no)$/, (samples) => areNumbers(samples) && !areRowNumbers(samples)],
  ['adults', /^((number|no) (of )?)?adults$/, areNumbers],
  ['children', /^((number|no) (of )?)?(children|kids)$/, areNumbers],
  ['childNames', /^child \d(( first)? name)?$|^(childrens?|kids) names$/, areWords],
  [
    'name',
    /^((guests?|invitees?|attendees?|contact|your|display) )?(full ?|first and last )?names?( of (guests?|invitees?)| on (the )?(invitation|envelope))?$/,
  ],
  ['name', /^(guests?|invitees?|attendees?|person|people|who)$/, areWords],
  [
    'side',
    /^((whose|which|family) )?side( of (the )?family)?$|^bride (or )?groom$|^guest of$|^invited by$/,
  ],
  [
    'reply',
    /^(rsvp( status| response| reply)?|reply|response|answer|status|attending|coming|(will|can) you (be )?attend(ing)?)$/,
  ],
  [
    'dietary',
    /^(any )?(special )?(diet|dietary|(food )?allerg(y|ies))( (notes?|needs|requirements?|restrictions?))?$/,
  ],
  ['email', /^(contact( info| details)?|address)$/, mostly(looksLikeEmail)],
  ['phone', /^(contact( info| details| number| no)?|number|no)$/, mostly(looksLikePhone)],
];

/** An address, a phone number, a count, else the name. */
export function guessGuestFields(columns: string[][]): (ListField | null)[] {
  const contents = columns.map(contentOfColumn);
  const isText = (index: number): boolean =>
    !contents[index] && areWords(columns[index] ?? []) && !areTitles(columns[index] ?? []);
  const name = columns.findIndex((_, index) => isText(index));
  const isSplit =
    [name, name + 1].every((index) => isText(index) && areSingleWords(columns[index] ?? [])) &&
    !areTags(columns[name + 1] ?? []);
  // Rows and tables have numbers too.
  const counts = columns.filter(
    (samples, index) =>
      contents[index] === 'allowance' && !(index < name && areRowNumbers(samples)),
  );
  const allowances = counts.find(areAllowances) ?? counts[0];

  return columns
    .map((samples, index): ListField | null => {
      if (index === name) return isSplit ? 'firstName' : 'name';
      if (index === name - 1 && areTitles(samples)) return 'title';
      if (index === name + 1 && isSplit) return 'lastName';
      return contents[index] === 'allowance' && samples !== allowances
        ? null
        : (contents[index] ?? null);
    })
    .map((field, index, fields) => (fields.indexOf(field) === index ? field : null));
}
