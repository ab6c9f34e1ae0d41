/** Who a job's timeline says made a command's change. */
export const commandAuthor = (name: string) => ({
  id: '00000000-0000-0000-0000-000000000000',
  name,
});
