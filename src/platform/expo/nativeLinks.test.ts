import { Linking } from 'react-native';
import { nativeLinks } from './nativeLinks';

const openUrl = jest.spyOn(Linking, 'openURL');
const canOpenUrl = jest.spyOn(Linking, 'canOpenURL');

describe('openUrl', () => {
  it('opens a URL without `canOpenURL`, which would need the scheme declared', async () => {
    await nativeLinks.openUrl('tel:+905321234567');

    expect(openUrl).toHaveBeenCalledWith('tel:+905321234567');
    expect(canOpenUrl).not.toHaveBeenCalled();
  });

  it('throws link_unavailable when no app handles the scheme', async () => {
    openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await expect(nativeLinks.openUrl('tel:+905321234567')).rejects.toMatchObject({
      code: 'link_unavailable',
      message: 'no app handles the scheme tel',
    });
  });
});
