/**
 * `i18n.t` that resolves a message without parameters once per language. Overlays are described
 * again on every job change, between a captured screen and its guidance launch.
 */
export function createCachedTranslator(i18n) {
  const messages = new Map();

  return function translate(key, params) {
    if (params) return i18n.t(key, params);
    const cacheKey = `${i18n.language} ${key}`;
    if (!messages.has(cacheKey)) messages.set(cacheKey, i18n.t(key));
    return messages.get(cacheKey);
  };
}
