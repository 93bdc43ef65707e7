import { sources } from './sources.js';

export const rollingAlong = {
  id: 'rolling-along',
  title: 'Over we go',
  icon: 'autorenew',
  fromMonths: 5,
  toMonths: 6,
  premium: false,
  summary: 'Toes, raspberries and a baby who is not where you left them.',
  intro:
    'Half a year is in sight, and your baby is at their most sociable: old enough to join in, and mostly too young to be shy. They are discovering the far end of their own body, and taking a close interest in what is on your fork.',
  sections: {
    movement:
      'By six months most babies push up on straight arms and roll from front to back; the other direction may come before or after. Sitting begins as a tripod, leaning forward on both hands, with you as the safety net. Keep putting your baby down to sleep on their back, even once they have started to turn over.',
    senses:
      'Toes are caught, studied and tasted. A toy is turned around, shaken and banged to find out what else it can do. Your baby notices much smaller things than before, and may watch every mouthful that you eat. Being ready for food, at around six months, takes more than interest: a steady head, staying upright with support, and getting things to the mouth.',
    language:
      'Blowing raspberries is serious training for lips and tongue. Consonants may begin to attach themselves to the vowels, giving a single “ba” or “ga”. Your baby takes turns with sounds quite deliberately now, and may fake a cough once they find that it makes you look round.',
    relationships:
      'Your baby knows exactly who belongs to them, and saves the biggest greeting for those people. The baby in the mirror is a delightful friend too. Your face has become a source of information: when a door bangs, they may glance at you to find out whether it was frightening or funny.',
  },
  tip: 'Leave the socks off. Bare feet grip the floor, and they are the best toy that your baby owns.',
  mention: [
    'No reaching for things by six months',
    'No laughing or squealing',
    'Your baby does not turn towards sounds',
    'No pushing up on the arms in tummy time',
  ],
  guideIds: ['starting-solids', 'safe-sleep', 'movement-milestones'],
  sources: [sources.checklists, sources.firstHalfYear, sources.motorWindows],
};
