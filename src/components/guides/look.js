import { CARE_LOOK } from '../../constants/careTypes.js';

// A guide looks like the first subject that its id mentions, or else like its stage.
const SUBJECT_LOOKS = [
  [/sleep|naps|night|bedtime/, CARE_LOOK.sleep],
  [/food|solids|eating|drinks|diet|nausea|digestion/, CARE_LOOK.solids],
  [/bottle|mixed/, CARE_LOOK.bottle],
  [/expressing/, CARE_LOOK.pump],
  [/breast|milk|feeding|spit-up/, CARE_LOOK.breast],
  [/nappy|constipation|potty/, CARE_LOOK.nappy],
  [/vaccinations/, { icon: 'vaccines', tone: 'teal' }],
  [/medicines|vitamin/, { icon: 'medication', tone: 'teal' }],
  [/check|colds|jaundice|diabetes/, { icon: 'stethoscope', tone: 'teal' }],
  [/growth/, { icon: 'show-chart', tone: 'teal' }],
  [/teething/, { icon: 'tooth-outline', tone: 'primary' }],
  [/bathing|skin/, { icon: 'bathtub', tone: 'primary' }],
  [/clothing/, { icon: 'checkroom', tone: 'primary' }],
  [/travel|bag|out-and-about/, { icon: 'luggage', tone: 'primary' }],
  [/safety/, { icon: 'home', tone: 'nappy' }],
  [/exercise|pelvic|aches|milestones/, { icon: 'directions-walk', tone: 'nappy' }],
  [/play|talking|leaps|tummy-time/, { icon: 'teddy-bear', tone: 'amber' }],
  [/feelings|mood|rest|separation|siblings/, { icon: 'favorite', tone: 'breast' }],
];

const STAGE_LOOKS = {
  pregnancy: { icon: 'pregnant-woman', tone: 'breast' },
  baby: { icon: 'child-care', tone: 'sleep' },
  mother: { icon: 'spa', tone: 'sleep' },
};

export const lookOf = ({ id, stage }) =>
  SUBJECT_LOOKS.find(([subject]) => subject.test(id))?.[1] ?? STAGE_LOOKS[stage];
