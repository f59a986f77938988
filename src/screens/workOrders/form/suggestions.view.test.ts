import { getAccessorySuggestions, getFaultSuggestions } from './suggestions.view';

function createPhoneFaults(...faults) {
  return faults.map((fault) => ({ fault, deviceType: 'phone' }));
}

it('offers a new shop the usual faults of the device type', () => {
  expect(getFaultSuggestions([], 'washing_machine')[0]).toBe('Su boşaltmıyor');
});

it('puts a fault that the shop repeats before the defaults', () => {
  const recentFaults = createPhoneFaults('Arka cam kırık', 'Şebeke yok, arka cam kırık');

  expect(getFaultSuggestions(recentFaults, 'phone').slice(0, 2)).toEqual([
    'Arka cam kırık',
    'Ekran kırık',
  ]);
});

it('leaves out the faults of other device types', () => {
  expect(getFaultSuggestions(createPhoneFaults('Şebeke yok'), 'tv')).not.toContain('Şebeke yok');
});

it('leaves out a fault that is too long for a chip', () => {
  const fault = 'Düştükten sonra ara sıra kendiliğinden kapanıyor';

  expect(getFaultSuggestions(createPhoneFaults(fault), 'phone')).not.toContain(fault);
});

it('offers general accessories for an unknown device type', () => {
  expect(getAccessorySuggestions('drone')).toEqual(['Kablo', 'Adaptör', 'Kutu']);
});
