export const demoPeople: readonly { name: string; email: string }[] = ['Ana', 'Bo', 'Cleo', 'Dev', 'Eli'].map(
  (name) => ({
    name,
    email: `${name.toLowerCase()}@example.com`,
  }),
);
