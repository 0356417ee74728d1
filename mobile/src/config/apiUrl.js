export function requireHttpsUrl(apiUrl) {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
