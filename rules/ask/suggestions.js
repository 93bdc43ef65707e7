// Each id has its wording in the locale files. A span is in weeks of pregnancy, or in days of age.
const IN_PREGNANCY = {
  nausea: [0, 16],
  supplements: [0, 14],
  foods: [0, 28],
  scans: [0, 22],
  movements: [16, 30],
  vaccinations: [14, 32],
  sleepPosition: [22, 36],
  hospitalBag: [28, 40],
  labour: [32, Infinity],
  painRelief: [30, Infinity],
  overdue: [36, Infinity],
};

const AFTER_BIRTH = {
  enoughMilk: [0, 60],
  sleepThisWeek: [14, Infinity],
  nappies: [0, 28],
  cord: [0, 14],
  feedsThisWeek: [28, 150],
  crying: [14, 100],
  tummyTime: [60, 150],
  solids: [135, 240],
  naps: [100, 540],
  teething: [150, 365],
  homeSafety: [200, 450],
  fussyEating: [365, Infinity],
  words: [330, Infinity],
  tantrums: [450, Infinity],
  pelvicFloor: [0, 200],
};

/** The ids of the questions to suggest at an age, the most fitting first. */
export const suggestionsFor = ({ ageDays, pregnancyWeek }) => {
  const [spans, age] = ageDays === null ? [IN_PREGNANCY, pregnancyWeek] : [AFTER_BIRTH, ageDays];
  return Object.keys(spans).filter((id) => age >= spans[id][0] && age < spans[id][1]);
};
