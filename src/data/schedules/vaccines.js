import { weeks } from './windows.js';

const VACCINES = {
  rsv: { name: 'RSV antibody', about: 'Bronchiolitis from the winter virus RSV' },
  rotavirus: { name: 'Rotavirus', about: 'Severe diarrhoea and vomiting' },
  sixInOne: {
    name: '6-in-1',
    about: 'Diphtheria, tetanus, whooping cough, polio, Hib, hepatitis B',
  },
  fourInOne: { name: '4-in-1 booster', about: 'Diphtheria, tetanus, whooping cough, polio' },
  threeInOne: { name: '3-in-1 booster', about: 'Diphtheria, tetanus, whooping cough' },
  pcv: { name: 'Pneumococcal', about: 'Pneumococcal disease (PCV)' },
  menB: { name: 'MenB', about: 'Meningococcal B disease' },
  menC: { name: 'MenC', about: 'Meningococcal C disease' },
  menAcwy: { name: 'MenACWY', about: 'Meningococcal A, C, W and Y disease' },
  hibMenC: { name: 'Hib/MenC', about: 'Hib and meningococcal C disease' },
  mmr: { name: 'MMR', about: 'Measles, mumps, rubella' },
  mmrv: { name: 'MMRV', about: 'Measles, mumps, rubella, chickenpox' },
  varicella: { name: 'Chickenpox', about: 'Varicella' },
  tbe: { name: 'TBE (FSME)', about: 'Tick-borne encephalitis' },
  flu: { name: 'Flu', about: 'Seasonal influenza' },
};

// No bundled schedule puts two doses of one vaccine closer together.
const SHORTEST_GAP = weeks(4);

export const OCTOBER_TO_MARCH = [10, 11, 12, 1, 2, 3];

/** A vaccine's doses, in order. Countries share the codes, so a family that moves keeps its ticks. */
export const series = (vaccine, doses, shared) =>
  doses.map((dose, index) => ({
    ...VACCINES[vaccine],
    code: `${vaccine}-${index + 1}`,
    doseNo: doses.length > 1 ? index + 1 : null,
    ...(index > 0 && { follows: `${vaccine}-${index}`, gap: SHORTEST_GAP }),
    ...shared,
    ...dose,
  }));
