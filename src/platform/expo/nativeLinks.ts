import { Linking } from 'react-native';
import { AppError } from '../../errors';
import type { Links } from '../adapters';

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new AppError('link_unavailable', `no app handles the scheme ${url.split(':')[0]}`, {
      cause,
    });
  }
}

export const nativeLinks: Links = { openUrl, openSettings: () => Linking.openSettings() };
