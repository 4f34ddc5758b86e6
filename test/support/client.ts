/** Calls a server as one person. Each verb gives `{status, body, headers}`. */
export function clientOf(baseUrl, token?, send = fetch) {
  const verb =
    (method) =>
    async (path, body?, headers = {}) => {
      const response = await send(baseUrl + path, {
        method,
        body: body instanceof Blob ? body : JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      return { status: response.status, headers: response.headers, body: await response.json() };
    };
  return {
    token,
    get: (path, query?) => verb('GET')(query ? `${path}?${new URLSearchParams(query)}` : path),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),
  };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** "409 slot_full", or just "201" for a success. */
export async function outcome(call) {
  const { status, body } = await call;
  return body.error ? `${status} ${body.error.code}` : String(status);
}
