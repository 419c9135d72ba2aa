function copyAsJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/**
 * The server service, wired to the in-memory API. It records each request in `requests`.
 * `interceptRequest(request, respond)` can be replaced to delay, fail or rewrite responses.
 */
export function createFakeServer(api, connectivity) {
  const server = {
    url: 'https://api.thenly.example',
    requests: [],
    interceptRequest: async (_request, respond) => respond(),

    async httpAdapter({ method, url, params, headers, data, timeout }) {
      if (!connectivity.isOnline()) throw new Error('Network Error');
      const request = {
        method: method.toUpperCase(),
        path: url,
        query: params ?? {},
        headers: { authorization: headers.Authorization },
        body: data ? JSON.parse(data) : undefined,
        timeout,
      };
      server.requests.push(request);
      const { status, body } = await server.interceptRequest(request, () =>
        api.handleRequest(request),
      );
      return { status, data: copyAsJson(body) };
    },

    openSocket: api.openSocket,
  };
  return server;
}

/** Signs `email` in at once. Replace `open` to cancel, or to deliver the redirect another way. */
export function createFakeAuthBrowser(api, email) {
  return {
    redirectUri: 'app.thenly.dev:/auth',
    open: async (authorizationUrl) => api.authorize({ email, authorizationUrl }),
  };
}
