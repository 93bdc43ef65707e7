const CHEST = 'Chest pain, or finding it hard to breathe';
const COLLAPSE = 'A fit, or passing out';
const HARM = 'Feeling that you might harm yourself or someone else';
const CALF = 'A painful, swollen or red calf';

/** `emergency` means an ambulance; `urgent` means phoning a midwife or doctor now. */
export const recoverySigns = {
  emergency: [
    'Sudden or very heavy bleeding: more than a pad an hour, large clots, or feeling faint with a racing heart',
    CHEST,
    CALF,
    'A severe or lasting headache, above all with disturbed sight or vomiting',
    'Fever or shivering with tummy pain or discharge that smells bad',
    'Confusion, slurred speech, mottled skin or no wee all day',
    COLLAPSE,
    'Seeing or hearing things that others do not, strange beliefs, or a sudden change in your mind',
    HARM,
  ],
  urgent: [
    'A fever, or feeling generally ill',
    'Discharge that smells bad, or tummy pain that does not settle',
    'A wound or stitches that are red, swollen, oozing or more painful',
    'Finding it very hard to wee',
    'After an epidural or spinal: numb or weak legs, or new, severe back pain',
    'Any feeling that something is seriously wrong',
  ],
};

export const pregnancySigns = {
  emergency: [
    'Heavy bleeding',
    'Sudden, severe tummy pain that does not let up, or tummy pain with faintness',
    CHEST,
    COLLAPSE,
    'Seeing or feeling the cord, or a birth that is already under way',
    HARM,
  ],
  urgent: [
    'Fewer or changed movements',
    'Any bleeding, or your waters breaking',
    'Regular or painful tightenings before 37 weeks',
    'A severe headache, disturbed sight, pain under the ribs or sudden swelling',
    'Tummy pain that you cannot explain, or pain at the tip of your shoulder',
    'A fall, or a blow to your tummy',
    CALF,
    'A fever, or strong itching without a rash',
  ],
};
