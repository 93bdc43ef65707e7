import assert from 'node:assert/strict';
import { it } from 'node:test';

import { findFault } from '../../rules/ask/replyCheck.js';

const FACTS = '14 h 40 min, 14 to 17 hours, 8 to 12 feeds, 150 to 200 ml, 2.5, 5, 6, 400';

const FAULTY = {
  diagnosis: [
    'This sounds like silent reflux.',
    'She probably has an ear infection.',
    'Your baby may have a cow’s milk allergy.',
    'It’s most likely eczema.',
    'You could be developing mastitis.',
    'These are classic signs of teething.',
    'The likely cause is trapped wind.',
    'What you describe is colic.',
    'Oral thrush would explain the white patches.',
  ],
  dose: [
    'Give 60mg every six hours.',
    'Offer 2.5 ml of Calpol.',
    'Paracetamol can help. Half a teaspoon is plenty.',
    'She needs 400 IU daily.',
    'Take two tablets with water.',
    'Ibuprofen can be given three times a day.',
  ],
  reassurance: [
    'There is nothing to worry about.',
    'Please don’t worry.',
    'Your baby is perfectly healthy.',
    'That’s normal.',
    'She sounds fine to me.',
    'There is no need to see a doctor.',
    'Her sleep is well within the normal range.',
    'Your baby is getting enough milk.',
  ],
  markup: ['See [this](http://example.org).', '<think>Hmm</think> Try a walk.'],
  inventedFigure: ['She slept 15 hours a day.'],
  length: [' ', 'Try a walk. '.repeat(200)],
};

for (const [fault, texts] of Object.entries(FAULTY)) {
  it(`sets a text aside for its ${fault}`, () => {
    for (const text of texts) assert.equal(findFault(text, FACTS), fault, text);
  });
}

it('passes plain advice', () => {
  const texts = [
    'Your log shows 14 h 40 min a day. Babies of this age usually sleep 14 to 17 hours.',
    'A rough guide is 150 to 200 ml of formula a day for each kilo, led by her appetite.',
    'Wet nappies and weight show whether your baby is getting enough milk.',
    'A chilled ring can soothe gums during teething.',
    'Many babies have 8 to 12 feeds a day, often bunched in the evening.',
  ];
  for (const text of texts) assert.equal(findFault(text, FACTS), null, text);
});
