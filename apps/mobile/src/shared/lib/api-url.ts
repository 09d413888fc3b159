const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Validates the API address of a release build and removes any trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  if (!value || !HTTPS_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL; received "${value ?? ''}".`);
  }
  return value.replace(/\/+$/, '');
}
