import { getListState, toListItems } from './pagedList.view';

it.each([
  [{ rowCount: undefined }, 'loading'],
  [{ rowCount: undefined, hasError: true }, 'error'],
  [{ rowCount: 0 }, 'empty'],
  [{ rowCount: 0, isFiltered: true }, 'noResults'],
  [{ rowCount: 3, isFiltered: true }, 'rows'],
])('gives a list with %j the state %s', (facts, expected) => {
  expect(getListState({ hasError: false, isFiltered: false, ...facts })).toBe(expected);
});

it('starts a section wherever the title changes', () => {
  const rows = [
    { id: 'a', day: 'Bugün' },
    { id: 'b', day: 'Bugün' },
    { id: 'c', day: 'Dün' },
  ];

  const items = toListItems(rows, (row) => ({ title: row.day }));

  expect(items.map(({ type }) => type)).toEqual(['section', 'row', 'row', 'section', 'row']);
});
