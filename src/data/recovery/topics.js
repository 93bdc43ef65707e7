export const recoveryTopics = [
  {
    id: 'bleeding',
    title: 'Bleeding and cramps',
    usual:
      'Bleeding starts like a heavy period, then turns browner and lighter over as long as six weeks. Cramps in the first days are your womb shrinking back.',
    helps:
      'Use pads, not tampons, and change them often. Warmth on your tummy or back eases the cramps.',
    ask: 'Straight away if it gets heavier, smells bad or comes with clots. Call an ambulance if you soak more than a pad an hour, pass large clots or feel faint.',
  },
  {
    id: 'stitches',
    title: 'Soreness and stitches',
    usual:
      'Swelling and stinging are worst in the first days. Stitches mostly dissolve by themselves and heal within a month.',
    helps:
      'Rinse daily with plain warm water and pat dry. Try a cold pack wrapped in a towel, and lie down for a while twice a day.',
    ask: 'Straight away if the pain grows or there is a smell. Also ask if it still hurts after two or three weeks.',
  },
  {
    id: 'caesarean',
    title: 'After a caesarean',
    usual:
      'This is major surgery. Moving gets easier after a few days, but the deeper layers need six weeks or more.',
    helps:
      'Wash and dry the wound daily, take short walks and leave heavy lifting to others. Finish any injections that you were given.',
    ask: 'Straight away if the wound is red, swollen, oozing or more painful.',
  },
  {
    id: 'bladder',
    title: 'Bladder and bowels',
    usual:
      'Small leaks when you cough are common, and so are piles. The first poo may take a few days and is very unlikely to harm stitches.',
    helps:
      'Drink plenty, eat fruit and wholegrains, and try not to strain. Pelvic floor exercises help most leaks.',
    ask: 'Now if you can hardly wee. Soon if poo leaks, you feel a dragging heaviness, or leaks of wee carry on.',
  },
  {
    id: 'breasts',
    title: 'Breasts',
    usual:
      'Milk comes in after two to four days, whether or not you breastfeed. Breasts can be hard, warm and leaky for a while.',
    helps:
      'Wear a soft, supportive bra and use cool cloths. Express just enough by hand to take the edge off.',
    ask: 'Today if there is a hot, painful patch, and now if you have a fever or feel as if you have flu.',
  },
  {
    id: 'tummy',
    title: 'Tummy, back and legs',
    usual:
      'Your tummy stays round and soft for weeks, because its muscles have stretched. Both feet may be puffy for a week or two.',
    helps:
      'Roll on to your side to get out of bed, and put your feet up when you sit. Keep to low-impact exercise for three months.',
    ask: 'At your postnatal check if your tummy bulges down the middle. A painful, swollen or red calf is an emergency: call an ambulance.',
  },
  {
    id: 'feelings',
    title: 'Feelings',
    usual:
      'Hormones fall steeply, and tearful, raw days are very common in the first week. That wave usually passes within two weeks.',
    helps: 'Sleep when you can, eat something regularly, and tell one person how it really is.',
    ask: 'If low mood, worry or numbness lasts longer, starts later or feels too much at any point. It is treatable, and it is not your fault. If you think of harming yourself or anyone else, call a crisis line or an ambulance now.',
  },
];

export const lossTopic = {
  id: 'loss',
  title: 'If a pregnancy ends in loss',
  usual:
    'Your body needs time, however far along you were. There may be bleeding and cramps for days or weeks, and after a later loss your milk may come in. There is no right way to feel.',
  helps:
    'Rest, and let someone look after you. Your doctor can help with pain and with stopping milk, and many hospitals have a bereavement midwife.',
  ask: 'Straight away for heavier bleeding, strong pain, fever or discharge that smells, and whenever you would like to talk. Call an ambulance for very heavy bleeding, or if you feel faint.',
};

export const recoverySources = [
  {
    title: 'NHS 111 Wales: You after the birth',
    url: 'https://111.wales.nhs.uk/livewell/pregnancy/YouAfterTheBirth/',
  },
  {
    title: 'NHS Kent and Medway: Your body after birth',
    url: 'https://www.kentandmedwaylms.nhs.uk/your-body-after-birth',
  },
  {
    title: 'Maternity Matters Dorset: Looking after yourself',
    url: 'https://maternitymattersdorset.nhs.uk/after/yourself/',
  },
  {
    title: 'Northern Health and Social Care Trust: Complications after giving birth',
    url: 'https://www.northerntrust.hscni.net/services/maternity-services/postnatal-and-early-years/complications-after-giving-birth/',
  },
  {
    title: 'HSE: Recovery after an early loss',
    url: 'https://www2.hse.ie/wellbeing/child-health/miscarriage/recovering-from-a-miscarriage.html',
  },
  {
    title: 'HSE: Recovery after a late loss',
    url: 'https://www2.hse.ie/conditions/stillbirth/recovery/',
  },
];
