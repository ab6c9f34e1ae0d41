export default {
  title: 'Company',
  purpose:
    'Every proof of service names the company. A change affects only proofs signed afterwards.',
  offline: 'The company’s details need a connection',
  saved: 'Company saved',
  label: {
    name: 'Company name',
    address: 'Address',
    phone: 'Phone',
    license: 'License number',
  },
  addressHint: 'Street, city, state and ZIP code',
} as const;
