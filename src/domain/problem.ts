/** A failure that a person can be told about. Its code is a key among the app's `errors` words. */
export class Problem extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function isProblem(error: unknown, ...codes: string[]): boolean {
  return error instanceof Problem && codes.includes(error.code);
}
