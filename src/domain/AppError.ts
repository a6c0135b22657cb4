export type ErrorParameters = Record<string, string | number>;

/**
 * A failure that the user can act on. `code` is `namespace:name`, and the user's text is `errors.name` in that
 * translation namespace, filled with `parameters`.
 */
export class AppError extends Error {
  readonly code: `${string}:${string}`;
  readonly parameters: ErrorParameters;

  constructor(code: `${string}:${string}`, parameters: ErrorParameters = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(parameters)}`, options);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}
