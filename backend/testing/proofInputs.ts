// All that a proof of a job in Texas needs besides its attempts.

export const COMPANY = {
  name: 'Gulf Coast Process, LLC',
  address: '1200 Main St, Suite 400, Houston, TX 77002',
  phone: '(713) 555-0142',
  license: 'C-20817',
};

export const PROFILE = {
  address: '48 Pecan Ln, Katy, TX 77450',
  dateOfBirth: '1988-04-17',
  licenses: [{ state: 'TX', number: 'PSC-14402', expires: '2999-06-30' }],
};

export const CASE = {
  court: 'District Court of Harris County, Texas, 55th Judicial District',
  plaintiff: 'Bayou Credit Union',
  defendant: 'Dana Whitfield',
  receivedAt: '2025-02-24T15:05:00.000Z',
};

export const STROKES = [
  [
    [0.05, 0.8],
    [0.15, 0.1],
    [0.25, 0.8],
    [0.4, 0.4],
    [0.55, 0.7],
  ],
  [
    [0.6, 0.2],
    [0.7, 0.75],
    [0.95, 0.5],
  ],
];

export const PLACE = { county: 'Harris County', state: 'TX' };
