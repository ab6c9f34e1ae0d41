export default { selectAll: 'Select all' } as const;
