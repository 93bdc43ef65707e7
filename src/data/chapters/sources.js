export const sources = {
  comfortHolding: {
    title: 'Bliss: skin-to-skin and kangaroo care',
    url: 'https://bliss.org.uk/parents/in-hospital/looking-after-your-baby-on-the-neonatal-unit/skin-to-skin-and-kangaroo-care',
  },
  pretermCues: {
    title: 'Children’s Minnesota: infant behaviour cues',
    url: 'https://www.childrensmn.org/educationmaterials/childrensmn/article/15276/infant-behavior-cues/',
  },
  crying: {
    title: 'South Tees Hospitals NHS: babies cry, you can cope',
    url: 'https://southtees.nhs.uk/services/children-and-young-people/specialty/neonatal/family-guide/babies-cry',
  },
  checklists: {
    title: 'Pediatrics (2022): the milestones behind the CDC checklists',
    url: 'https://publications.aap.org/pediatrics/article/149/3/e2021052138/184748/Evidence-Informed-Milestones-for-Developmental',
  },
  firstHalfYear: {
    title: 'HSE: milestones from 0 to 6 months',
    url: 'https://www2.hse.ie/babies-children/checks-milestones/developmental-milestones/0-6-months/',
  },
  secondHalfYear: {
    title: 'HSE: milestones from 7 to 12 months',
    url: 'https://www2.hse.ie/babies-children/checks-milestones/developmental-milestones/7-12-months',
  },
  secondYear: {
    title: 'HSE: milestones from 1 to 2 years',
    url: 'https://www2.hse.ie/babies-children/checks-milestones/developmental-milestones/1-2-years/',
  },
  motorWindows: {
    title: 'WHO Motor Development Study (2006)',
    url: 'https://pubmed.ncbi.nlm.nih.gov/16817682/',
  },
  earlyTalk: {
    title: 'NHS: learning to talk, 0 to 6 months',
    url: 'https://www.nhs.uk/start-for-life/baby/learning-to-talk/learning-to-talk-0-to-6-months/',
  },
  babble: {
    title: 'NHS: learning to talk, 6 to 12 months',
    url: 'https://nhs.uk/start4life/baby/learning-to-talk/6-to-12-months',
  },
  firstWords: {
    title: 'NHS: learning to talk, 1 to 2 years',
    url: 'https://www.nhs.uk/start-for-life/toddler/learning-to-talk/learning-to-talk-1-to-2-years/',
  },
  sentences: {
    title: 'NHS: learning to talk, 2 to 3 years',
    url: 'https://www.nhs.uk/start-for-life/toddler/learning-to-talk/learning-to-talk-2-to-3-years/',
  },
  separation: {
    title: 'NHS West Yorkshire: separation anxiety',
    url: 'https://wyhealthiertogether.nhs.uk/parentscarers/your-childs-development/separation-anxiety',
  },
  tantrums: {
    title: 'NCT: toddler tantrums',
    url: 'https://www.nct.org.uk/baby-toddler/toddler-tantrums-and-tricky-behaviour/toddler-tantrums-facts-and-how-cope',
  },
};
