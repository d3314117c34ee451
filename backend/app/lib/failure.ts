export const EXIT = { failed: 1, usage: 2, unreachable: 3 } as const;

/** Something that the operator can put right. The command line prints its message, with no stack. */
export class Failure extends Error {
  constructor(
    message: string,
    readonly exitCode: number = EXIT.failed,
  ) {
    super(message);
  }
}
