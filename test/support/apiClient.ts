import { type Session, sessionSchema } from '@/core/api/auth';
import { uploadResponseSchema } from '@/core/api/media';
import { pullResponseSchema, pushResponseSchema, type SyncRecord } from '@/core/api/sync';

interface ClientOptions {
  url: string;
  token?: string;
  fetch?: typeof fetch;
}

export type ApiClient = ReturnType<typeof createApiClient>;

async function readJson(response: Response) {
  if (!response.ok) throw new Error(`unexpected status ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Returns the status together with the fields of the JSON body. */
export async function readResponse(pendingResponse: Response | Promise<Response>) {
  const response = await pendingResponse;
  return { status: response.status, ...JSON.parse(await response.text()) };
}

export function createFormData(fields: Record<string, string>, file?: Uint8Array) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  if (file) formData.append('file', new Blob([new Uint8Array(file)]), 'upload');
  return formData;
}

/** A minimal client that is independent of the app's. `send` returns any response; the others throw unless it is 2xx. */
export function createApiClient({ url, token, fetch = globalThis.fetch }: ClientOptions) {
  function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${url}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData || typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  async function push(records: unknown[], cursor?: string) {
    return pushResponseSchema.parse(await readJson(await send('POST', '/sync/push', { records, cursor })));
  }

  async function pull(since = '') {
    return pullResponseSchema.parse(await readJson(await send('GET', `/sync/pull?since=${since}`)));
  }

  async function pullAll(since = ''): Promise<SyncRecord[]> {
    const { records, cursor, hasMore } = await pull(since);
    return hasMore ? [...records, ...(await pullAll(cursor))] : records;
  }

  async function uploadPhoto(content: Uint8Array) {
    const response = await send('POST', '/media', createFormData({}, content));
    return uploadResponseSchema.parse(await readJson(response)).attachmentKey;
  }

  return { send, push, pull, pullAll, uploadPhoto };
}

export type SignedInClient = ApiClient & Session;

let addressCount = 0;

export function createEmail() {
  addressCount += 1;
  return `user${addressCount}@example.com`;
}

/** Signs in with an e-mail code, and returns the session together with a client that uses it. */
export async function signInWithCode(
  server: ClientOptions & { readCode(email: string): string },
  email = createEmail()
): Promise<SignedInClient> {
  const { send } = createApiClient(server);
  await readJson(await send('POST', '/auth/otp/request', { email }));
  const response = await send('POST', '/auth/otp/verify', { email, code: server.readCode(email) });
  const session = sessionSchema.parse(await readJson(response));
  return { ...session, ...createApiClient({ ...server, token: session.token }) };
}
