export default {
  history: {
    goToDay: 'Go to a day',
    showingUntil: 'Showing {{date}} and earlier. Tap to go back to today.',
    earlier: 'Show earlier days',
    patterns: 'See the pattern',
    patternsDetail: 'Days and nights side by side',
    figures: {
      feeds: 'Feeds',
      sleepMs: 'Sleep',
      nappies: 'Nappies',
      bottleMl: 'Bottle',
      breastMs: 'Breast',
      pumpedMl: 'Pumped',
    },
    week: {
      title: 'Last 7 days',
      average: 'Daily average',
      total: 'In all, with today',
      interval: 'Between feeds',
      captions: {
        feeds: 'Feeds a day',
        sleepMs: 'Hours of sleep a day',
        nappies: 'Nappies a day',
        bottleMl: '{{unit}} by bottle a day',
        breastMs: 'Minutes at the breast a day',
        pumpedMl: '{{unit}} pumped a day',
      },
    },
    day: {
      feeds_one: '1 feed',
      feeds_other: '{{count}} feeds',
      nappies_one: '1 nappy',
      nappies_other: '{{count}} nappies',
      sleep: '{{duration}} asleep',
    },
    empty: {
      title: 'Your days will gather here',
      text: 'Log a feed, a nappy or a sleep on Today, and you’ll both see it in this list.',
    },
    gap: {
      title: 'Nothing logged by then',
      text: 'Choose a later day with the calendar button.',
    },
  },
};
