import { looksLikeEmail, looksLikePhone, mostly } from './cells';
import { contentOfColumn } from './guestNotes';
import type { HeadingRule, ListField } from './kind';

const areNumbers = mostly((cell) => /^\d{1,3}\b/.test(cell) && !looksLikePhone(cell));
const areWords = mostly((cell) => /\p{L}/u.test(cell));
const areSingleWords = mostly((cell) => !cell.includes(' '));

function areRowNumbers(samples: string[]): boolean {
  return samples.every((cell, index) => Number(cell) > Number(samples[index - 1] ?? 0));
}

export const GUEST_HEADINGS: HeadingRule[] = [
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
  ['allowance', /^(number|num|no)$/, (samples) => areNumbers(samples) && !areRowNumbers(samples)],
  ['adults', /^((number|no) (of )?)?adults$/, areNumbers],
  ['children', /^((number|no) (of )?)?(children|kids)$/, areNumbers],
  [
    'name',
    /^((guests?|invitees?|attendees?|contact|your|display) )?(full ?|first and last )?names?( of (guests?|invitees?)| on (the )?(invitation|envelope))?$/,
  ],
  ['name', /^(guests?|invitees?|attendees?|person|people|who)$/, areWords],
  [
    'side',
    /^((whose|which|family) )?side( of (the )?family)?$|^bride (or )?groom$|^guest of$|^invited by$/,
  ],
  ['reply', /^(rsvp( status| response| reply)?|reply|response|answer|status|attending|coming)$/],
  [
    'dietary',
    /^(special )?(diet|dietary|(food )?allerg(y|ies))( (notes?|needs|requirements?|restrictions?))?$/,
  ],
  ['email', /^(contact( info| details)?|address)$/, mostly(looksLikeEmail)],
  ['phone', /^(contact( info| details| number| no)?|number|no)$/, mostly(looksLikePhone)],
];

/** An address, a phone number, a count, else the name. */
export function guessGuestFields(columns: string[][]): (ListField | null)[] {
  const contents = columns.map(contentOfColumn);
  const isText = (index: number): boolean => !contents[index] && areWords(columns[index] ?? []);
  const name = columns.findIndex((_, index) => isText(index));
  const isSplit = [name, name + 1].every(
    (index) => isText(index) && areSingleWords(columns[index] ?? []),
  );

  return columns
    .map((samples, index): ListField | null => {
      if (index === name) return isSplit ? 'firstName' : 'name';
      if (index === name + 1 && isSplit) return 'lastName';
      const isNumbering = index < name && contents[index] === 'allowance' && areRowNumbers(samples);
      return isNumbering ? null : (contents[index] ?? null);
    })
    .map((field, index, fields) => (fields.indexOf(field) === index ? field : null));
}
