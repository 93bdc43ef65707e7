import { weeks } from './windows.js';

const VACCINES = {
  rsv: { name: 'RSV antibody', about: 'bronchiolitis from the winter virus RSV' },
  rotavirus: { name: 'Rotavirus', about: 'severe diarrhoea and vomiting from rotavirus' },
  sixInOne: {
    name: '6-in-1',
    about: 'diphtheria, tetanus, whooping cough, polio, Hib and hepatitis B',
  },
  fourInOne: { name: '4-in-1 booster', about: 'diphtheria, tetanus, whooping cough and polio' },
  threeInOne: { name: '3-in-1 booster', about: 'diphtheria, tetanus and whooping cough' },
  pcv: { name: 'Pneumococcal', about: 'pneumococcal disease (PCV)' },
  menB: { name: 'MenB', about: 'meningococcal B disease' },
  menC: { name: 'MenC', about: 'meningococcal C disease' },
  menAcwy: { name: 'MenACWY', about: 'meningococcal A, C, W and Y disease' },
  hibMenC: { name: 'Hib/MenC', about: 'Hib and meningococcal C disease' },
  mmr: { name: 'MMR', about: 'measles, mumps and rubella' },
  mmrv: { name: 'MMRV', about: 'measles, mumps, rubella and chickenpox' },
  varicella: { name: 'Chickenpox', about: 'chickenpox (varicella)' },
  tbe: { name: 'TBE (FSME)', about: 'tick-borne encephalitis' },
  flu: { name: 'Flu', about: 'seasonal influenza' },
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
