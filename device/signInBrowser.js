import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

/** @type {SignInBrowser} */
export const signInBrowser = {
  authorize: async (startUrl) => {
    const redirectUri = makeRedirectUri({ path: 'sign-in' });
    const request = new AuthRequest({ clientId: 'lullwren', redirectUri });
    const { type, params, error } = await request.promptAsync({ authorizationEndpoint: startUrl });

    if (type === 'success') return { code: params.code, codeVerifier: request.codeVerifier };
    if (error && error.code !== 'access_denied') throw error;
    return null;
  },
};
