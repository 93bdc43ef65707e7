export default {
  add: 'Add a measurement',
  edit: 'Edit measurement',
  measurements: 'Measurements',
  indicators: { weight: 'Weight', length: 'Length', head: 'Head' },
  fields: { weight: 'Weight', length: 'Length', head: 'Head circumference' },
  posture: {
    lying: 'Measured lying down.',
    standing: 'Measured standing, from the second birthday.',
  },

  percentile: 'P{{percentile}}',
  belowFirstPercentile: 'Below P1',
  aboveLastPercentile: 'Above P99',
  sinceBirth: '{{sign}}{{percent}}% since birth',
  atBirth: 'At birth',
  correctedAge: '{{age}} corrected',

  ageUnits: { weeks: 'weeks', months: 'months', years: 'years' },
  ageAxis: 'Age in {{unit}}',
  correctedAgeAxis: 'Corrected age in {{unit}}',
  zoomIn: 'Show a shorter time',
  zoomOut: 'Show a longer time',
  legend: { corridor: 'Own corridor so far', f: 'WHO curves for girls', m: 'WHO curves for boys' },
  summary_zero: '{{title}} chart, with no measurements yet.',
  summary_one: '{{title}} chart, with one measurement: {{latest}}. {{course}}',
  summary_other: '{{title}} chart, with {{count}} measurements. The latest: {{latest}}. {{course}}',

  empty: {
    weight: 'Add a weight, and {{name}}’s own curve starts here.',
    length: 'Add a length, and {{name}}’s own curve starts here.',
    head: 'Add a head circumference, and {{name}}’s own curve starts here.',
  },
  expected: {
    title: 'The curve starts at birth',
    text: 'Your baby’s birth weight and length will be its first point. Until then, your appointments go in the maternity record.',
    action: 'Open the maternity record',
  },

  trend: 'The trend',
  course: {
    first:
      'One percentile says little by itself. The next will start to show {{name}}’s own corridor.',
    steady: '{{name}} is keeping to the same corridor as before.',
    above:
      '{{name}} is above the corridor so far. Children grow in spurts, and the next measurement will tell more.',
    below:
      '{{name}} is below the corridor so far. Children grow in spurts, and the next measurement will tell more.',
  },
  step: {
    up: 'Up {{amount}} since {{date}}.',
    down: 'Down {{amount}} since {{date}}.',
    same: 'The same as on {{date}}.',
  },
  noPercentile: {
    firstDays:
      'Babies often lose weight until day 3 or 4, and most have it back by 3 weeks. So for now we compare with the birth weight, not with other babies.',
    noBirthWeight:
      'In the first two weeks we compare with the birth weight, not with other babies. Add it, with the date of birth, to see the change.',
    beforeDueDate:
      'WHO’s curves begin at the due date, so there is no percentile yet. {{name}}’s care team uses charts for babies born early.',
    unknownSex:
      'WHO’s curves differ for girls and boys, so there is no percentile while the sex is not set.',
    overFive: 'These WHO curves end at five years, so there is no percentile.',
    beforeBirth:
      'This is dated before the birth, so there is no percentile. Please check both dates.',
  },
  correctedNote:
    '{{name}} was born before 37 weeks, so until the second birthday the chart counts age from the due date.',
  percentileNote:
    'A percentile is not a score. At P15, 15 in 100 children of that age measure less. Keeping to a curve matters more than which one it is.',
  editChild: 'Edit {{name}}’s details',

  advice: {
    earlyLoss: {
      title: 'Please call your midwife or doctor',
      text: '{{name}} was more than 10% below birth weight when last weighed. If they don’t know yet, call today, and straight away if feeds are poor or wet nappies few.',
    },
    notRegained: {
      title: 'Please talk to your midwife or doctor',
      text: 'Most babies are back at their birth weight by 3 weeks, and {{name}} wasn’t when last weighed. If they don’t know yet, tell them today.',
    },
    fallen: {
      title: 'Worth showing your midwife or doctor',
      text: '{{name}}’s weight is on a clearly lower curve than at the start. They can tell you whether it matters.',
    },
    shifted: {
      title: 'Worth measuring again',
      text: 'This is a long way from {{name}}’s corridor. If it is right, show it to your midwife or doctor.',
    },
    outerCurves: {
      title: 'Worth showing your midwife or doctor',
      text: '{{name}} is outside P3 to P97, as 6 in 100 healthy children are. If they don’t know yet, let them have a look.',
    },
  },

  jump: {
    title: 'Is that right?',
    text: '{{title}}: {{value}}, after {{previous}} on {{date}}.',
    why: 'That’s a change of more than 20%.',
    confirm: 'Yes, save it',
    cancel: 'Let me check',
  },
};
