export const HOME = {
  ...{ addressLine: '901 Bagby St', city: 'Houston', state: 'TX' },
  ...{ postcode: '77002', county: 'Harris County' },
  ...{ lat: 29.76, lon: -95.37, pinSource: 'point' },
  ...{ addressKind: 'home', isRuledOut: false },
};

export const WORK = {
  ...HOME,
  id: 'a0000000-0000-4000-8000-000000000001',
  ...{ addressLine: '301 Jackson St', city: 'Richmond', postcode: '77469' },
  ...{ county: 'Fort Bend County', lat: 29.58, lon: -95.76 },
  addressKind: 'work',
};

export const jobAtHomeAndWork = (change = {}) => ({
  ...HOME,
  otherAddresses: [WORK],
  ...change,
});
