export const stock = {
  searchPlaceholder: 'Item name or barcode',
  add: 'Add item',
  units: '{{quantity}} pcs',
  minimum: 'Min. {{quantity}}',
  levels: { low: 'Low', out: 'Out of stock', negative: 'Negative' },
  empty: {
    title: 'No items yet',
  },
  picker: {
    title: 'Choose an item',
    noMatch: 'You can add the item to your stock now.',
    refine: 'Narrow the search to see other items.',
  },
  unknownBarcode: {
    title: 'Unknown barcode',
    message: 'No stock item has the barcode {{barcode}}.',
    confirm: 'Add as a new item',
  },
  negativeWarning: {
    title: 'Stock will go negative',
    shortage: '{{name}}: {{quantity}} in stock, which leaves {{remainingQuantity}}.',
    confirm: 'Continue anyway',
  },
};
