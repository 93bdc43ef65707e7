import { ordinalWeeks } from './weeks.js';

export const germany = {
  country: 'DE',
  summary:
    'In Germany you are seen every 4 weeks, and every 2 weeks from the 32nd week. Your practice names the week under way, so 8+0 is their 9th week.',
  checks: [
    {
      code: 'first-visit',
      title: 'First visit and blood tests',
      ...ordinalWeeks(6, 12),
      detail:
        'Go soon after a positive test. You get your Mutterpass, and blood is taken for your blood group, antibodies, iron and infections.',
    },
    {
      code: 'first-scan',
      title: 'First scan',
      ...ordinalWeeks(9, 12),
      detail: 'Looks for the heartbeat, counts the babies and checks the due date.',
    },
    {
      code: 'mid-scan',
      title: 'Second scan',
      ...ordinalWeeks(19, 22),
      detail: 'Checks growth and the placenta, with a closer look at the organs if you wish.',
    },
    {
      code: 'antibody-test',
      title: 'Second antibody test',
      ...ordinalWeeks(24, 27),
      detail: 'A blood test for antibodies against your baby’s blood cells.',
    },
    {
      code: 'glucose-test',
      title: 'Glucose test',
      ...ordinalWeeks(24, 28),
      detail: 'A sweet drink and a blood test, to look for gestational diabetes.',
    },
    {
      code: 'anti-d',
      title: 'Anti-D, if you are rhesus negative',
      ...ordinalWeeks(28, 30),
      detail: 'An injection that stops your body making antibodies against rhesus-positive blood.',
    },
    {
      code: 'whooping-cough',
      title: 'Whooping cough vaccination',
      ...ordinalWeeks(28, 36),
      detail:
        'Best early in this window, so that your antibodies reach your baby before the birth.',
    },
    {
      code: 'late-scan',
      title: 'Third scan',
      ...ordinalWeeks(29, 32),
      detail: 'Checks growth, the fluid and how your baby is lying.',
    },
  ],
  sources: [
    {
      title: 'Frauenarztpraxis Faber: Schwangerenvorsorge',
      url: 'https://frauenarztpraxis-faber.de/?p=554',
    },
    {
      title: 'Frauenarzt Bad Schwartau: Schwangerenvorsorge',
      url: 'https://frauenarzt-bad-schwartau.de/schwangerschaft/schwangerenvorsorge/',
    },
    {
      title: 'GNPI: Pertussis-Impfung in der Schwangerschaft',
      url: 'https://gnpi.de/pertussis-impfung-in-der-schwangerschaft',
    },
  ],
};
