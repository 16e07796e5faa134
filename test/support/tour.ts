import household from '../../dev/sample/household.backup.json';

/** The household with the longest names and the largest amounts that the app takes. */
export function extremeHousehold() {
  const backup = JSON.parse(JSON.stringify(household));
  const stretch = (text, length) => text.padEnd(length - 1, ' and Wide Words').concat('W');
  for (const project of backup.projects) {
    Object.assign(project, { name: stretch(project.name, 80), budget: 1e9, currencyCode: 'COP' });
  }
  for (const material of backup.materials) {
    Object.assign(material, { name: stretch(material.name, 80), unit: 'linear feet' });
    if (!material.requiredSum) material.requiredQty = Math.round(material.requiredQty * 1000);
  }
  const isScaled = ({ materialId }) =>
    !backup.materials.find(({ id }) => id === materialId).requiredSum;
  for (const pack of [...backup.quotes, ...backup.lines].filter(isScaled)) {
    pack.packSize = Math.round(pack.packSize * 1000);
  }
  for (const quote of backup.quotes) {
    Object.assign(quote, {
      label: stretch(quote.label, 60),
      packPrice: Math.round(quote.packPrice * 2e6),
    });
  }
  for (const purchase of backup.batches) {
    Object.assign(purchase, { store: stretch(purchase.store, 60), amountPaid: 1e9 });
  }
  return backup;
}

const tab = (name) => ({ role: 'tab', name });
const tick = (name) => ({ role: 'checkbox', name });

/**
 * The steps that lead on to each screen, sheet and state, from a first launch with the camera denied.
 * A step is a button's name, another control, fields to fill, a field to focus, a file to import,
 * a text to wait for, or a restart.
 */
export const tourWith = (backup = household) => ({
  'welcome offline': [{ see: 'Retry' }],
  'no projects': ['Continue', { see: 'Restore a backup' }],
  'nothing archived': [tab('Archived')],
  'privacy offline': ['Privacy policy', { see: 'Retry' }],
  'new project': [
    'Back',
    tab('Active'),
    'New project',
    { fill: { Name: 'En-suite', Currency: backup.projects[0].currencyCode } },
    { focus: 'Budget' },
  ],
  'no materials': ['Save', { see: 'No materials yet' }],
  'no list': ['Purchases', tab('To buy')],
  'failing fields': [
    'Back',
    'Add material',
    { fill: { 'Required quantity': '6,200' } },
    { focus: 'Already have' },
  ],
  'a draft': [{ restart: true }, 'Continue', { see: 'Resume' }],
  'no quotes': [
    'Resume',
    { fill: { Name: 'Paint', 'Required quantity': '925', Unit: 'sq ft' } },
    '10%',
    'Save',
    { see: 'No quotes yet' },
  ],
  'new quote': [
    'Add quote',
    {
      fill: {
        'Store or brand': 'Yard',
        'Pack size': '12500',
        'Pack price': backup === household ? '125' : '12,500,000',
      },
    },
    { focus: 'Pack price' },
  ],
  'not planned': ['Save', { see: 'Lowest project cost' }],
  'nothing planned': ['Back'],
  'backup refused': ['Back', 'Backup', { file: {} }, { see: 'OK' }],
  'import preview': ['OK', { file: backup }, { see: 'Replace local data' }],
  'replace question': ['Replace local data'],
  exported: ['Replace', /^Export backup/, { see: 'OK' }],
  backup: ['OK'],
  'recover preview': [/^Recover previous data/, { see: 'Recover' }],
  projects: ['Cancel', 'Back'],
  'over budget': [/^Garden deck/],
  'no purchases': ['Purchases'],
  'a real job': ['Back', 'Back', /^Utility room/],
  enough: [/^Metro tiles/],
  'a sum in the calculation': ['Show calculation'],
  'a sum': ['Back', 'Edit', { focus: 'Required quantity' }],
  'to finish': ['Close', 'Back', /^Wall adhesive/],
  'a leftover': ['Back', /^Ceiling paint/],
  'priced per unit': [/^More for Quarnby/, 'Edit', tab(/^Per (?!pack)/), { focus: /^Price per/ }],
  bought: ['Close', 'Discard', 'Back', /^Purchases/],
  'return form': [/Returned 1/, { focus: 'Amount refunded' }],
  'saved purchase': ['Close', /^Brindlow DIY/, { focus: 'Amount paid' }],
  'pack menu': [/^Wall adhesive/],
  project: [/in your plan/, 'Close', 'Back', 'Back', /^Bathroom refit/],
  material: [/^Tile adhesive/],
  calculation: ['Show calculation'],
  'blocked delete': ['Back', 'Edit', 'Delete material'],
  'camera denied': ['OK', 'Add photo', 'Take photo', { see: 'Open Settings' }],
  'to buy': ['Cancel', 'Close', 'Back', /still to buy/, tick(/^Tile adhesive/), tick(/^Grout/)],
  'purchase form': [
    'Record 2 ticked',
    'Add line price',
    { fill: { 'Line price': '39' } },
    { focus: 'Line price' },
  ],
  calendar: [/^Date/],
  'discard question': [/^\w+ 15 \w+ \d+$/, 'Close'],
  'project menu': ['Discard', 'Back', /^More for/],
  'project form': ['Edit project'],
  'complete question': ['Close', /^More for/, 'Complete'],
  'read-only project': ['Complete', { see: 'Read-only' }],
  'read-only purchases': [/^Purchases/],
  'read-only purchase': [/^Brindlow DIY/],
  viewer: ['Open receipt 1'],
  'damaged data': [{ restart: 'damaged' }, 'Continue', { see: 'Try again' }],
});
