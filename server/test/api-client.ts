import { randomUUID } from 'node:crypto';

export const OPERATOR_KEY = 'operator-key-of-the-tests';

/** `get`, `post`… give the body and throw on a refusal; `attempt` gives status and body. */
export function apiClient(urlOf: () => string, token?: string) {
  async function attempt(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(`${urlOf()}/api/v1${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof Uint8Array ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  const succeed = (method: string) => async (path: string, body?: unknown) => {
    const reply = await attempt(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
  };
  return {
    token,
    attempt,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

/** Signed-in people on a server, made through its public routes. */
export function people(urlOf: () => string, codeFor: (email: string) => string | Promise<string>) {
  const anonymous = apiClient(urlOf);
  const operator = apiClient(urlOf, OPERATOR_KEY);
  const newEmail = () => `${randomUUID()}@example.org`;

  async function signIn(email = newEmail()) {
    await anonymous.post('/auth/code', { email });
    const session = await anonymous.post('/auth/session', { email, code: await codeFor(email) });
    const { refreshToken, profile } = session;
    return { ...apiClient(urlOf, session.token), id: profile.id, email, refreshToken };
  }

  return {
    anonymous,
    operator,
    signIn,
    async farmer({ region = '28', displayName = 'Camille' } = {}) {
      const farmer = await signIn();
      await farmer.put('/profile', { role: 'farmer', displayName, region });
      return farmer;
    },
    async buyer({ name = 'Coop du Test', kind = 'coop', region = '28' } = {}) {
      const buyer = await signIn();
      const input = { role: 'buyer', displayName: name, region, buyer: { name, kind } };
      return { ...buyer, name, buyerId: (await buyer.put('/profile', input)).buyer.id };
    },
    async agent() {
      const email = newEmail();
      await operator.put('/operator/agents', { email });
      return signIn(email);
    },
  };
}
