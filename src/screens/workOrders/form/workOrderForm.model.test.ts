import { toWorkOrderFormValues, workOrderFormSchema } from './workOrderForm.model';

describe('workOrderFormSchema', () => {
  it('reads back the details of an order', () => {
    const details = {
      fault: 'Ekran kırık',
      accessories: 'Kılıf',
      estimate: 125_050,
      dueDate: '2027-01-09',
    };

    expect(workOrderFormSchema.parse(toWorkOrderFormValues(details))).toEqual(details);
  });

  it('requires only the fault', () => {
    expect(workOrderFormSchema.safeParse(toWorkOrderFormValues({})).error.issues).toMatchObject([
      { path: ['fault'] },
    ]);
  });
});
