export const CATEGORY_LOOK = {
  checkupBook: { icon: 'menu-book', tone: 'amber' },
  finding: { icon: 'stethoscope', tone: 'teal' },
  certificate: { icon: 'workspace-premium', tone: 'sleep' },
  other: { icon: 'description', tone: 'primary' },
};
