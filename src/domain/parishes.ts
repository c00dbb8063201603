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
