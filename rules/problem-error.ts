/** An expected failure. `problem` is the translation key of the message for the user. */
export class ProblemError extends Error {
  constructor(
    readonly problem: string,
    readonly parameters: Record<string, string | number> = {},
  ) {
    super(`${problem} ${JSON.stringify(parameters)}`);
  }
}
