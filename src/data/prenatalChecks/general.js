import { completedWeeks } from './weeks.js';

const visit = (week) => ({
  code: `visit-${week}`,
  title: `${week}-week check`,
  ...completedWeeks(week),
  detail: 'How you are, your blood pressure, and how your baby is growing.',
});

export const general = {
  country: null,
  summary:
    'This general list follows the eight contacts that the World Health Organization advises. Your midwife or doctor has the plan for your country.',
  checks: [
    {
      code: 'first-visit',
      title: 'First visit',
      ...completedWeeks(5, 11),
      detail: 'Within the first 12 weeks: your history, the due date and first tests.',
    },
    {
      ...visit(20),
      detail:
        'The usual checks. Ask about a scan if you have had none, as one is advised before 24 weeks.',
    },
    ...[26, 30, 34, 36, 38, 40].map(visit),
  ],
  sources: [
    {
      title: 'MAMA Academy: WHO recommendations on antenatal care',
      url: 'https://www.mamaacademy.org.uk/?p=3630',
    },
  ],
};
