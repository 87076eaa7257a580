/** Returns the axios request `config` with the session `token` as its Authorization header. */
export function withBearerToken(token, config = {}) {
  return { ...config, headers: { Authorization: `Bearer ${token}` } };
}
