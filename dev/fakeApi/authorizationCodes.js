import { createHash, randomUUID } from 'node:crypto';
import { URL } from 'node:url';
import { ApiError } from './apiError';

const REQUIRED_PARAMETERS = ['redirect_uri', 'state', 'code_challenge'];

/** Issues and redeems single-use authorization codes, with PKCE. */
export function createAuthorizationCodeStore() {
  const grants = new Map();

  return {
    /** Returns the URL that the hosted page redirects to once `account` has signed in. */
    issueCode(account, authorizationUrl) {
      const { pathname, searchParams } = new URL(authorizationUrl);
      const parameters = Object.fromEntries(searchParams);
      const isValid =
        pathname.endsWith('/auth/authorize') &&
        parameters.code_challenge_method === 'S256' &&
        REQUIRED_PARAMETERS.every((name) => parameters[name]);
      if (!isValid) throw new Error(`Invalid authorizationUrl: ${authorizationUrl}`);

      const code = randomUUID();
      grants.set(code, { account, parameters });
      const redirectUrl = new URL(parameters.redirect_uri);
      redirectUrl.searchParams.set('code', code);
      redirectUrl.searchParams.set('state', parameters.state);
      return redirectUrl.href;
    },

    /** Returns the code's account. */
    redeemCode({ code, codeVerifier, redirectUri }) {
      const { account, parameters } = grants.get(code) ?? {};
      grants.delete(code);
      const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
      if (parameters?.code_challenge !== challenge || parameters.redirect_uri !== redirectUri) {
        throw new ApiError('invalid_grant', 'The authorization code is not valid.');
      }
      return account;
    },
  };
}
