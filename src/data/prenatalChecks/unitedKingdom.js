import { completedWeeks } from './weeks.js';

const visit = (week, detail) => ({
  code: `visit-${week}`,
  title: `${week}-week appointment`,
  ...completedWeeks(week),
  detail,
});

const FIRST_BABY_ONLY = 'For a first baby only: blood pressure, urine and the size of your bump.';

export const unitedKingdom = {
  country: 'GB',
  summary:
    'This is the usual NHS plan in England. It differs a little in Scotland, Wales and Northern Ireland, and you are seen more often if you need it. A flu vaccine is offered in season.',
  checks: [
    {
      code: 'first-visit',
      title: 'Booking appointment',
      ...completedWeeks(8, 10),
      detail: 'A long talk with a midwife about your health, with blood and urine tests.',
    },
    {
      code: 'first-scan',
      title: 'Dating scan',
      ...completedWeeks(10, 13),
      detail: 'Sets your due date. If you choose combined screening, it must be from 11+2 to 14+1.',
    },
    visit(16, 'Your results so far, blood pressure and urine.'),
    {
      code: 'whooping-cough',
      title: 'Whooping cough vaccination',
      ...completedWeeks(16, 31),
      detail: 'Usually given at about 20 weeks, and best before 32. Ask even if you are past that.',
    },
    {
      code: 'mid-scan',
      title: '20-week scan',
      ...completedWeeks(18, 20),
      detail: 'A detailed look at your baby’s body and at where the placenta lies.',
    },
    visit(25, FIRST_BABY_ONLY),
    visit(28, 'Blood tests, and anti-D if you need it.'),
    {
      code: 'rsv',
      title: 'RSV vaccination',
      ...completedWeeks(28),
      detail:
        'Offered from 28 weeks against a serious chest infection in babies. Ask even if you are past that.',
    },
    visit(31, FIRST_BABY_ONLY),
    visit(34, 'The usual checks, and time to talk about labour and your birth plan.'),
    visit(36, 'Your baby’s position, feeding and the first days.'),
    visit(38, 'The usual checks, and what happens if you pass your due date.'),
    visit(40, FIRST_BABY_ONLY),
    visit(41, 'The offer of a membrane sweep, and your choices about induction.'),
  ],
  sources: [
    {
      title: 'Somerset NHS Foundation Trust: Timeline of care',
      url: 'https://somersetft.nhs.uk/maternity-new/maternity/antenatal-care/antenatal-appointment-plan/timeline-of-care',
    },
    {
      title: 'Great Western Hospitals NHS: Fetal anomaly screening',
      url: 'https://www.gwh.nhs.uk/wards-and-services/maternity-services/antenatal-and-newborn-screening/fetal-anomaly-screening/',
    },
    {
      title: 'NHS North West London: Vaccines for pregnant women',
      url: 'https://nwlondonicb.nhs.uk/your-health-services/immunisations-and-vaccinations/vaccines-pregnant-women',
    },
  ],
};
