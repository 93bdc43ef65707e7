/** Its code names a text under `errors`, as an ApiError's does. */
export class DocumentError extends Error {
  constructor(code) {
    super(`The document cannot be used: ${code}`);
    this.name = 'DocumentError';
    this.code = code;
  }
}

/** For `catch`: replaces what the phone threw with a cause that the user can act on. */
export const failWith = (code) => () => {
  throw new DocumentError(code);
};
