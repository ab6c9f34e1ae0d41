/** America/Chicago around 2027, as the backend sends it. */
export const CENTRAL = [
  { from: Date.parse('2026-11-01T07:00Z'), minutes: -360, name: 'CST' },
  { from: Date.parse('2027-03-14T08:00Z'), minutes: -300, name: 'CDT' },
  { from: Date.parse('2027-11-07T07:00Z'), minutes: -360, name: 'CST' },
];
