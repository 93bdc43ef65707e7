import { completedWeeks } from './weeks.js';

const visit = (week, place) => ({
  code: `visit-${week}`,
  title: `${week}-week visit`,
  ...completedWeeks(week),
  detail: `Blood pressure, urine and your baby’s growth, usually ${place}.`,
});

const AT_GP = 'with your GP';
const AT_HOSPITAL = 'at the hospital';

export const ireland = {
  country: 'IE',
  summary:
    'Under Ireland’s Maternity and Infant Care Scheme, your GP and your hospital take turns to see you. Either may change the plan to suit you. A flu vaccine is offered from October to April.',
  checks: [
    {
      code: 'first-visit',
      title: 'First GP visit',
      ...completedWeeks(5, 11),
      detail: 'Before 12 weeks: confirms the pregnancy and registers you for the scheme.',
    },
    {
      code: 'first-scan',
      title: 'Booking visit and dating scan',
      ...completedWeeks(8, 12),
      detail: 'Your first hospital visit. The scan is usually at about 12 weeks.',
    },
    {
      code: 'whooping-cough',
      title: 'Whooping cough vaccination',
      ...completedWeeks(16, 36),
      detail: 'Free from your GP, to protect your baby in the first months.',
    },
    {
      code: 'mid-scan',
      title: 'Anatomy scan',
      ...completedWeeks(20),
      detail: 'At about 20 weeks: a detailed look at how your baby is developing.',
    },
    visit(24, AT_GP),
    visit(28, `${AT_HOSPITAL} in a first pregnancy and otherwise ${AT_GP}`),
    visit(30, AT_GP),
    visit(32, AT_HOSPITAL),
    visit(34, AT_GP),
    visit(36, AT_HOSPITAL),
    visit(37, AT_GP),
    visit(38, AT_HOSPITAL),
    visit(39, AT_GP),
    visit(40, AT_HOSPITAL),
  ],
  sources: [
    {
      title: 'HSE: Antenatal and maternity care appointments',
      url: 'https://www2.hse.ie/pregnancy-birth/pregnancy-care/care-appointments/',
    },
    {
      title: 'Sligo Clinic: Schedule of visits',
      url: 'https://www.sligoclinic.ie/pregnancy-care/',
    },
  ],
};
