import { ordinalWeeks } from './weeks.js';

export const switzerland = {
  country: 'CH',
  summary:
    'Swiss basic insurance covers seven check-ups, about 4 to 6 weeks apart, and two scans. Your doctor or midwife sets the dates with you.',
  checks: [
    {
      code: 'first-visit',
      title: 'First check-up',
      ...ordinalWeeks(6, 8),
      detail: 'The longest one: your history, an examination and blood tests.',
    },
    {
      code: 'first-scan',
      title: 'First scan',
      ...ordinalWeeks(12, 14),
      detail: 'Dates the pregnancy, and can be combined with first-trimester screening.',
    },
    {
      code: 'whooping-cough',
      title: 'Whooping cough vaccination',
      ...ordinalWeeks(13, 26),
      detail:
        'Advised in every pregnancy, to protect your baby in the first months. Ask even if you are past these weeks.',
    },
    {
      code: 'mid-scan',
      title: 'Second scan',
      ...ordinalWeeks(20, 23),
      detail: 'A close look at how your baby is growing and developing.',
    },
    {
      code: 'glucose-test',
      title: 'Glucose test',
      ...ordinalWeeks(25, 28),
      detail: 'Looks for gestational diabetes. Ask whether to come without breakfast.',
    },
  ],
  sources: [
    {
      title: 'Gynpraxis Dr Sara: Pregnancy care',
      url: 'https://gynpraxis-drsara.ch/en/leistungen-schwangerschaft.html',
    },
    {
      title: 'Aptaclub: Vorsorgeuntersuchungen',
      url: 'https://www.aptaclub.ch/schwangerschaft/gesundheit-und-wohlbefinden/vorsorgeuntersuchungen.html',
    },
    {
      title: 'Travel Clinic: Keuchhusten',
      url: 'https://www.travelclinic.ch/keuchhusten-pertussis/',
    },
  ],
};
