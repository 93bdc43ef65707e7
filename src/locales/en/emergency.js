export default {
  emergency: {
    title: 'Emergency',
    changeCountry: 'Somewhere else? Tap to change',
    travelling: 'Shown for two weeks. Tap to change',
    lifeAtRisk: 'If a life may be at risk',
    lifeAtRiskSigns:
      'Struggling to breathe, blue or grey, hard to wake, having a fit or bleeding heavily: call straight away.',
    alsoWorks: '{{number}} works too.',
    outsideEu: '112 works throughout the EU. Elsewhere, use the local emergency number.',
    callLabel: 'Call {{label}}, {{number}}',
    notCalled: 'The call did not start. The number is {{number}}.',
    call: {
      ambulance: 'Call an ambulance: {{number}}',
      police: 'Call the police: {{number}}',
    },
    section: {
      outOfHours: 'Urgent medical advice',
      poison: 'Poisoning',
      crisis: 'Someone to talk to now',
      violence: 'Violence at home',
      police: 'Police',
      parents: 'Support for parents',
    },
    line: {
      outOfHours: 'Out-of-hours line',
      poison: 'Poison line',
      police: 'Emergency line',
    },
    noLine: {
      outOfHours:
        'Phone your doctor, midwife or local out-of-hours service. If you cannot reach anyone, call {{number}}.',
      poison:
        'We have no poison line for this country. Phone a doctor at once, or call {{number}}.',
      crisis: 'Phone your doctor or midwife now, and ask someone you trust to be with you.',
      violence: 'Your midwife or doctor can put you in touch with confidential support nearby.',
      parents: 'Your midwife or doctor can put you in touch with support nearby.',
    },
    notes: {
      dayAndNight: 'Day and night',
      forWomen: 'For women, day and night',
      inDutch: 'In Dutch, day and night',
      inFrench: 'In French, day and night',
      flemishAdvice: 'In Dutch. Not an emergency line: if it is urgent, call 101',
      scotland: 'Scotland, day and night',
      wales: 'Wales, day and night',
      northernIreland: 'Northern Ireland, day and night',
      mentalHealthOption: 'Choose the mental health option. Not in Northern Ireland',
      healthAdvice: 'Health advice, day and night',
      doctorOnCall: 'Doctor on call',
      hoursVaryByState: 'Doctor on call. Hours vary by state. Otherwise call 1450',
      findsDoctorOnCall: 'Also finds you a doctor on call',
      weekdayDaytime: 'Weekdays, in the daytime. Otherwise call TelefonSeelsorge',
      pregnantAndInDistress: 'If you are pregnant and in distress',
      signposting: 'Points you to mental health support. Not an emergency line',
      weekendsAndSomeNights:
        'Weekends and holidays, and weeknights in many regions. Otherwise phone your doctor',
      someRegions: 'Some regions only, at night and at weekends. Otherwise call 15',
      notNorthernIreland:
        'England, Scotland and Wales. In Northern Ireland, phone your local out-of-hours line',
      noBritishPoisonLine:
        'There is no public poison line. In Northern Ireland, or if anyone is unwell, call 999',
      irishPoisonHours: '08:00 to 22:00 only. Otherwise phone your GP or a hospital',
      acutePoisoning: 'For an acute poisoning. Ask for Giftinformation',
      nationalNumber: 'National number',
      lessUrgent: 'For less urgent questions',
      berlinCentre: 'Berlin, Brandenburg',
      bonnCentre: 'North Rhine-Westphalia',
      erfurtCentre: 'Mecklenburg-Vorpommern, Saxony, Saxony-Anhalt, Thuringia',
      freiburgCentre: 'Baden-Württemberg',
      goettingenCentre: 'Bremen, Hamburg, Lower Saxony, Schleswig-Holstein',
      mainzCentre: 'Hesse, Rhineland-Palatinate, Saarland',
      munichCentre: 'Bavaria',
      parisCentre: 'Paris centre',
      milanCentre: 'Milan centre, for all of Italy, day and night',
      romeCentre: 'Rome centre, for all of Italy, day and night',
      krakowCentre: 'Kraków centre. If there is no answer, call 112',
    },
    own: {
      title: 'Your own numbers',
      add: 'Add a number',
      addDetail: 'Your midwife, paediatrician or a neighbour',
      edit: 'Edit {{label}}',
      editTitle: 'Edit number',
      who: 'Whose number is it?',
      name: 'Name',
      number: 'Phone number',
      roles: { midwife: 'Midwife', doctor: 'Doctor', other: 'Someone else' },
    },
  },

  help: {
    title: 'Please get advice',
    allNumbers: 'All numbers · {{country}}',
    ambulance: {
      title: 'Please call for help now',
      text: 'What you describe can need a doctor straight away. Call now and stay with your child. They will tell you what to do, and nobody will mind if it turns out to be nothing.',
      text_pregnancy:
        'What you describe can need a doctor or midwife straight away. Call now, and say how many weeks pregnant you are. They will tell you what to do.',
      text_mother:
        'What you describe can need a doctor straight away. Call now, and mention the recent pregnancy. If you can, have someone stay with you.',
    },
    poison: {
      title: 'Please phone for advice now',
      text: 'Call the poison line even if all seems well, keep the packet at hand, and do not make anyone sick. For a swallowed battery or magnet, drowsiness or trouble breathing, call an ambulance.',
    },
    urgent: {
      title: 'Please phone a doctor or midwife now',
      text: 'This is something a doctor or midwife should hear about now, day or night. You are right to ask.',
      text_pregnancy:
        'Phone your midwife or maternity unit now, day or night. Please do not wait for the morning or your next appointment.',
      ifWorse: 'If things get worse, or you cannot reach anyone:',
    },
    crisis: {
      title: 'You deserve support right now',
      text: 'Feeling like this is not your fault, and it can get better with help. Please talk to someone now. If you are holding a baby and need a moment, lay them somewhere safe first.',
      ifWorse: 'If you or anyone else could be in danger:',
    },
    violence: {
      title: 'You have a right to be safe',
      text: 'This is not your fault. If you or a child are in danger, call the police. If anyone is hurt, or you were hit or pushed while pregnant, get medical help now as well.',
    },
  },
};
