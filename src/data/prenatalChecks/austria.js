import { ordinalWeeks } from './weeks.js';

export const austria = {
  country: 'AT',
  summary:
    'Austria’s Eltern-Kind-Pass has five examinations, which are needed on time for full childcare benefit. The programme is being revised, so go by the dates in your own pass.',
  checks: [
    {
      code: 'first-visit',
      title: 'First examination',
      ...ordinalWeeks(6, 16),
      detail:
        'Go soon after a positive test, and by the end of the 16th week: your history, the due date and blood tests.',
    },
    {
      code: 'first-scan',
      title: 'First scan',
      ...ordinalWeeks(8, 12),
      detail: 'Confirms where the pregnancy lies, the heartbeat and how far along you are.',
    },
    {
      code: 'second-examination',
      title: 'Second examination',
      ...ordinalWeeks(17, 20),
      detail: 'Comes with a general medical check of your own health.',
    },
    {
      code: 'mid-scan',
      title: 'Second scan',
      ...ordinalWeeks(18, 22),
      detail: 'Looks at growth, the placenta and the amount of fluid.',
    },
    {
      code: 'midwife-talk',
      title: 'Talk with a midwife',
      ...ordinalWeeks(18, 22),
      detail: 'An optional hour for your questions about pregnancy, birth and the weeks after.',
    },
    {
      code: 'third-examination',
      title: 'Third examination and glucose test',
      ...ordinalWeeks(25, 28),
      detail: 'Includes blood tests for iron, hepatitis B and gestational diabetes.',
    },
    {
      code: 'whooping-cough',
      title: 'Whooping cough vaccination',
      ...ordinalWeeks(27, 36),
      detail: 'Not part of the pass, but advised in every pregnancy. Ask about flu and RSV too.',
    },
    {
      code: 'fourth-examination',
      title: 'Fourth examination and third scan',
      ...ordinalWeeks(30, 34),
      detail: 'Checks how you are, and how your baby is growing and lying.',
    },
    {
      code: 'fifth-examination',
      title: 'Fifth examination',
      ...ordinalWeeks(35, 38),
      detail: 'The last one in the pass. After it, your hospital usually takes over.',
    },
  ],
  sources: [
    {
      title: 'Gesundheit.gv.at: Eltern-Kind-Pass-Untersuchungen für Schwangere',
      url: 'https://gesundheit.gv.at/leben/eltern/eltern-kind-pass/untersuchungen-schwangerschaft.html',
    },
    {
      title: 'Gyn Krain: Mutter-Kind-Pass-Untersuchung',
      url: 'https://www.gyn-krain.at/geburtshilfe/mutter-kind-pass-untersuchung',
    },
    {
      title: 'Stadt Graz: Impfungen in der Schwangerschaft',
      url: 'https://graz.at/cms/beitrag/10444075/7746987',
    },
  ],
};
