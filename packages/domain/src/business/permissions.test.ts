import { canVoidEntry, getExpenseLimit, hasPermission } from './permissions.ts';

const owner = { id: 'owner', role: 'owner' };
const technician = { id: 'technician', role: 'technician' };

it.each([
  'viewReports',
  'deleteCustomer',
  'cancelInvoice',
  'importData',
  'exportData',
  'manageBusiness',
  'manageStaff',
  'buyPlan',
])('grants %s to the owner alone', (permission) => {
  expect(hasPermission(owner, permission)).toBe(true);
  expect(hasPermission(technician, permission)).toBe(false);
});

it('applies the expense limit to the technician alone', () => {
  expect(getExpenseLimit(technician, { expenseLimit: 500 })).toBe(500);
  expect(getExpenseLimit(owner, { expenseLimit: 500 })).toBeNull();
});

describe('canVoidEntry', () => {
  const entry = { memberId: technician.id, at: '2026-03-09T10:00:00.000Z' };

  it('lets a technician void their own entry until midnight in Istanbul', () => {
    expect(canVoidEntry(technician, entry, '2026-03-09T20:59:59.999Z')).toBe(true);
    expect(canVoidEntry(technician, entry, '2026-03-09T21:00:00.000Z')).toBe(false);
  });

  it("refuses a technician another member's entry", () => {
    expect(canVoidEntry(technician, { ...entry, memberId: owner.id }, entry.at)).toBe(false);
  });

  it("lets the owner void anyone's entry of any day", () => {
    expect(canVoidEntry(owner, entry, '2026-05-01T10:00:00.000Z')).toBe(true);
  });
});
