export default {
  title: 'Import jobs',
} as const;
