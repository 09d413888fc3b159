const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Throws unless `apiUrl` is an HTTPS URL without credentials, query or fragment. */
function checkApiUrl(apiUrl = '') {
  if (!HTTPS_URL_PATTERN.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL; received "${apiUrl}".`);
  }
}

module.exports = { checkApiUrl };
