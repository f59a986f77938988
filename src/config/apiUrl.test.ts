import { getApiUrl } from './apiUrl';

it('drops a trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://tezgah.example/';

  expect(getApiUrl()).toBe('https://tezgah.example');
});

it.each(['', 'tezgah.example'])('refuses the address "%s"', (apiUrl) => {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be an http(s) address');
});
