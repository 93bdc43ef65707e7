export default {
  title: 'Lullwren Plus',
  offer: {
    title: 'Ask as much as you like',
    text: 'One subscription for your whole household.',
  },
  overLimit: {
    title: 'That’s today’s {{free}} free questions',
    text: 'You’ll have {{free}} more after midnight, or as many as you like with Plus.',
  },
  subscribed: {
    title: 'Your household has Plus',
    text: 'Thank you for supporting Lullwren.',
    text_dated: 'Paid until {{date}}. It renews unless you cancel.',
  },
  benefits: {
    questions: { title: 'Unlimited questions', detail: 'The free plan has {{free}} a day' },
    reading: {
      title: 'Every guide and chapter',
      detail: '{{guides}} more guides, and the whole journey',
    },
    household: { title: 'For both of you', detail: 'Everyone in your household gets Plus' },
  },
  alwaysFree: 'Logging, forecasts, safety guides and emergency help are always free.',
  plan: 'Plan',
  price: { month: '{{price}} a month', year: '{{price}} a year' },
  buy: 'Get Plus for {{price}}',
  renews: {
    month: 'Renews every month until you cancel.',
    year: 'Renews every year until you cancel.',
  },
  restore: 'Restore a purchase',
  nothingToRestore: 'This phone’s store account has no Lullwren subscription.',
  notConfirmed:
    'The store has your purchase, but we couldn’t confirm it just now. Tap “Restore a purchase” in a moment. You won’t pay twice.',
  loading: 'Fetching the price…',
  unavailable: {
    title: 'Plus can’t be bought in this version',
    text: 'It isn’t connected to an app store. Everything in the free plan works as usual.',
  },
  offline: { title: 'Needs connection', text: 'The price will show once you’re online.' },
  failed: { title: 'We couldn’t fetch the price', text: 'Tap to try again.' },
  cancel: {
    title: 'Cancel at any time',
    apple: 'Open Settings, tap your name, then Subscriptions and Lullwren.',
    google: 'In Google Play, tap your picture, then Payments and subscriptions.',
    afterwards: 'Plus lasts until the end of the time you paid for, and all your entries stay.',
    manage: 'Manage the subscription',
  },
};
