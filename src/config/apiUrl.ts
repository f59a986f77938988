/** Returns the server's address, which Expo inlines from the environment when it bundles. */
export function getApiUrl(): string {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl || !/^https?:\/\/./.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) address; received ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
