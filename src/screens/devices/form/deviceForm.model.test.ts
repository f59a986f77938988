import { deviceFormSchema, toDeviceFormValues } from './deviceForm.model';

describe('deviceFormSchema', () => {
  it('accepts an untouched form as a phone with no brand or model', () => {
    expect(deviceFormSchema.parse(toDeviceFormValues({}))).toEqual({
      type: 'phone',
      brand: '',
      model: '',
      serial: null,
      note: null,
    });
  });

  it('reads back a device whose type the app does not offer', () => {
    const device = { type: 'Drone', brand: 'DJI', model: 'Mini 4', serial: 'A1', note: 'Çizik' };

    expect(deviceFormSchema.parse(toDeviceFormValues(device))).toEqual(device);
  });

  it('refuses a model of 201 characters', () => {
    const { error } = deviceFormSchema.safeParse(toDeviceFormValues({ model: 'a'.repeat(201) }));

    expect(error.issues).toMatchObject([
      { path: ['model'], message: 'En fazla 200 karakter yazın.' },
    ]);
  });
});
