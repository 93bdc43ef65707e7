export default {
  id: 'pregnancy-supplements-medicines',
  title: 'Supplements and medicines in pregnancy',
  stage: 'pregnancy',
  ageFromDays: -280,
  ageToDays: 0,
  premium: false,
  keywords: [
    'folic acid',
    'folate',
    'prenatal vitamins',
    'prenatals',
    'pregnancy vitamins',
    'multivitamin',
    'Pregnacare',
    'Femibion',
    'Elevit',
    'vitamin D',
    'vitamin A',
    'retinol',
    'cod liver oil',
    'iodine',
    'iron tablets',
    'low iron',
    'anaemia',
    'anemia',
    'omega 3',
    'magnesium',
    'supplement',
    'can I take',
    'safe to take',
    'painkiller',
    'paracetamol',
    'acetaminophen',
    'Tylenol',
    'ibuprofen',
    'Nurofen',
    'Advil',
    'aspirin',
    'antihistamine',
    'hay fever',
    'cold remedy',
    'cough syrup',
    'nasal spray',
    'antibiotics',
    'antidepressants',
    'inhaler',
    'medication',
    'prescription',
    'herbal remedy',
    'essential oils',
    'tablets',
    'pills',
    'headache',
    'sore throat',
    'lozenges',
    'Lemsip',
    'decongestant',
    'cetirizine',
    'sertraline',
    'thyroxine',
    'over the counter',
    'pharmacy',
    'forgot my vitamins',
    'fish oil',
    'DHA',
    'ferritin',
    'calcium',
    'B12',
    'thrush cream',
    'take for a cold',
    'what can I take',
    'allowed to take',
    'keep taking',
    'stop taking',
    'come off my tablets',
    'usual prescription',
    'own brand vitamins',
    'which vitamins',
    '400 micrograms',
    'gummies',
    'capsules',
    'splitting head',
    'streaming cold',
    'allergy tablets',
    'eye drops',
    'steroid cream',
    'Spatone',
  ],
  body: `## In short

Take folic acid every day until you are 12 weeks pregnant, and avoid anything containing vitamin A (retinol). Check every medicine with a pharmacist, midwife or doctor first. If a medicine was prescribed before this pregnancy, ask your doctor about it today: many are dangerous to stop on your own, but a few must be stopped or changed quickly.

## What is normal

Folic acid lowers the chance of spina bifida and similar conditions. The usual supplement is 400 micrograms a day, ideally from before conception; if you have not been taking it, start as soon as you know you are pregnant.

Some women need a stronger folic acid on prescription, for example with diabetes, epilepsy medicine or a family history of neural tube defects.

Iron tablets are advised in pregnancy when a blood test shows that your level is low. Meat, pulses and green vegetables supply iron, and it is absorbed better with fruit than with tea or coffee.

Paracetamol is the usual choice for pain or fever in pregnancy, taken for the shortest time that helps. At every stage of pregnancy, take ibuprofen, aspirin and similar anti-inflammatory painkillers only when a doctor or your maternity team has advised it.

## What helps

- If you take regular medicine, such as for epilepsy, diabetes, asthma or depression, keep taking it and speak to your doctor on the day you learn of the pregnancy. Valproate, warfarin and some blood pressure tablets need an urgent review, but never stop epilepsy medicine by yourself.
- The acne medicine isotretinoin is an exception, because it can seriously harm an unborn baby. Stop it as soon as you think you may be pregnant, and phone your doctor.
- Ask the pharmacist before using hay fever tablets, cough mixtures, nasal sprays or cold and flu remedies, since only some of them suit pregnancy.
- Tell any doctor or dentist that you are pregnant before they prescribe antibiotics or start a treatment.
- Read the label of your multivitamin to be sure that it is meant for pregnancy and free of retinol. Cod liver oil is high in vitamin A, so leave it out.
- Natural does not always mean safe: show your midwife any herbal remedy, essential oil or extra supplement before you use it.

## When to ask for help

**Phone your doctor or a poison line now** if you have taken more of a medicine or supplement than you should, even if you feel well. Call an ambulance for a swollen face or trouble breathing after a medicine.

**Mention it soon** to your midwife if you took something before you knew you were pregnant, or keep needing painkillers.`,
  countryNotes: {
    DE: `In Germany the advice is 400 micrograms of folic acid a day to the end of week 12, or 800 if you began less than four weeks before conceiving. Take 100 to 150 micrograms of iodine a day throughout; with a thyroid condition, ask your doctor first.`,
    GB: `In the UK the advice is 400 micrograms of folic acid a day until 12 weeks, plus 10 micrograms of vitamin D a day. Some families get both free through Healthy Start.`,
    other: `Countries differ on whether to add iodine or vitamin D in pregnancy, so ask at your first appointment what is recommended where you live.`,
  },
  sources: [
    {
      title: 'NHS: Medicines in pregnancy',
      url: 'https://www.nhs.uk/conditions/pregnancy-and-baby/medicines-in-pregnancy/',
    },
    {
      title: 'Royal Devon NHS: Vitamins and supplements',
      url: 'https://www.royaldevon.nhs.uk/services/maternity-and-obstetrics-birth-and-babies/vitamins-and-supplements/',
    },
    {
      title: 'Gesund ins Leben: Folsäure, Jod und Co.',
      url: 'https://gesund-ins-leben.de/fuer-familien/fit-durch-die-schwangerschaft/folsaeure-jod-und-co',
    },
    {
      title: 'UK Teratology Information Service: Isotretinoin',
      url: 'https://medicinesinpregnancy.org/Medicine--pregnancy/Isotretinoin-tablets/',
    },
  ],
};
