export default {
  title: 'New Attempt',
  editTitle: 'Edit Attempt',
} as const;
