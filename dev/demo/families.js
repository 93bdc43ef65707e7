const parent = (name) => ({ name, email: `${name.toLowerCase()}@demo.example` });

/** The test logins. The first parent of a family owns its household. */
export const DEMO_FAMILIES = [
  { mode: 'baby', title: 'Family with a baby', parents: [parent('Anna'), parent('Ben')] },
  { mode: 'pregnancy', title: 'Expecting family', parents: [parent('Clara'), parent('David')] },
];
