export const TRACKING_TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export function getTrackingUrl(publicUrl: string, trackingToken: string): string {
  return `${publicUrl.replace(/\/$/, '')}/track/${trackingToken}`;
}

/** Returns the token of the tracking link `url`, or null for any other text. */
export function parseTrackingUrl(url: string): string | null {
  const trackingToken = url.trim().split('/track/')[1] ?? '';
  return TRACKING_TOKEN_PATTERN.test(trackingToken) ? trackingToken : null;
}
