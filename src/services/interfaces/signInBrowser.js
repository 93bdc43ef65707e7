/**
 * @typedef {object} SignInBrowser
 * @property {(startUrl: string) => Promise<{code: string, codeVerifier: string} | null>} authorize
 *   Runs the OAuth code flow with PKCE from the server's `/auth/{provider}/start`, and gives what
 *   `POST /auth/session` needs. Null when the user cancels.
 */
