import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const CLIENT_ID = 'test-client.apps.googleusercontent.com';

/** Google's key list and sign-in page, as its OpenID Connect guide describes them, on loopback. */
export async function startGoogleStandIn() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current', alg: 'RS256', use: 'sig' }];

  const idToken = (claims = {}, key = privateKey) =>
    new SignJWT({
      iss: 'https://accounts.google.com',
      aud: CLIENT_ID,
      exp: Math.floor(Date.now() / 1000) + 3600,
      sub: '1001',
      email: 'someone@example.com',
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);

  async function signInPage(asked: URLSearchParams) {
    const token = await idToken({ aud: asked.get('client_id'), nonce: asked.get('nonce') });
    return `<form method="post" action="${asked.get('redirect_uri')}">
      <input type="hidden" name="state" value="${asked.get('state')}">
      <button name="id_token" value="${token}">Choose this account</button>
      <button name="error" value="access_denied">Cancel</button>
    </form>`;
  }

  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, url);
    const isKeys = pathname === '/keys';
    response.setHeader('content-type', isKeys ? 'application/json' : 'text/html');
    response.end(isKeys ? JSON.stringify({ keys }) : await signInPage(searchParams));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    idToken,
    settings: {
      GOOGLE_CLIENT_ID: CLIENT_ID,
      GOOGLE_KEYS_URL: `${url}/keys`,
      GOOGLE_SIGN_IN_URL: `${url}/sign-in`,
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
