/** The sentences of an answer that come from neither the log nor a guide. */
export const WORDING = {
  cannotJudge:
    'I can’t tell what is behind this or how serious it is, so what follows is general guidance.',
  noDoses:
    'I can’t give a dose. Follow the leaflet or the prescription, or ask a pharmacist or doctor.',
  forOlderChildren: 'This guide is for children older than yours, so it may not apply yet.',
  timesAreOnToday:
    'I only see daily figures. The Today tab shows the last feed, nappy and sleep, and when the next is likely.',
  curveIsInGrowth:
    'I don’t see measurements. Your child’s own curve is in the Health record, under Family.',
  onlyWhatWasLogged: 'Your figures count only what was logged.',
  noGuide:
    'I couldn’t find a guide that answers this, and I’d rather not guess. I answer in English, about pregnancy, the first two years and recovery after birth. Try other words, or browse the guides.',
  whenToAsk:
    '**Phone your midwife, paediatrician or doctor** whenever you are worried about your child or yourself, even if you cannot say why. If a life may be at risk, call the emergency number now.',
};
