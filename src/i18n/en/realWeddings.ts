export const realWeddings = {} as const;
