export const CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  late: '4000 0000 0000 0077',
};
export type Card = keyof typeof CARDS;

export function cardNumbered(typed: string): Card | undefined {
  const digitsOf = (number: string): string => number.replace(/[\s-]/g, '');
  return (Object.keys(CARDS) as Card[]).find((card) => digitsOf(CARDS[card]) === digitsOf(typed));
}
