/**
 * @typedef {object} SignInRequest
 * @property {string} authorizationEndpoint
 * @property {string} clientId
 * @property {string} redirectUri The server's callback, which sends the browser on to `returnUrl`.
 * @property {string} responseType
 * @property {string[]} scopes
 * @property {string} [state] Random unless given, and checked on return.
 * @property {Object<string, string>} [extraParams] Such as `nonce` and `response_mode`.
 */

/**
 * @typedef {object} SignInBrowser
 * @property {() => string} returnUrl The address that closes the browser: `lullwren://sign-in`.
 * @property {(request: SignInRequest) => Promise<Object<string, string> | null>} authorize
 *   Opens the provider's page and gives the parameters that came back. Null when cancelled.
 */
