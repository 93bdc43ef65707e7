export default {
  start: {
    tagline: 'Feeds, naps and what comes next, shared by the two of you.',
    promise:
      'Stored in the EU and seen only by your household.\nNo ads, no tracking. Tap to read more.',
    expired: 'Please sign in again. Anything not yet uploaded is safe on this phone.',
    email: 'Email address',
    sendCode: 'Email me a code',
    providers: { google: 'Continue with Google', apple: 'Continue with Apple' },
    code: {
      title: 'Check your inbox',
      text: 'We sent a 6-digit code to {{email}}. It works for {{minutes}} minutes.',
      label: 'Sign-in code',
      signIn: 'Sign in',
      resend: 'Send a new code',
      resent: 'A new code is on its way',
    },
    setUp: {
      title: 'Welcome to Lullwren',
      text: 'Your name shows beside what you log, so you each know who did what.',
      name: 'Your name',
      choice: 'How would you like to start?',
    },
    create: {
      action: 'Create a household',
      detail: 'You can invite your partner afterwards',
      title: 'Where do you live?',
      text: 'This gives you the right emergency numbers, check-ups and advice.',
      country: 'Your country',
    },
    join: {
      title: 'Join with an invite',
      detail: 'Your partner is here already',
      text: 'Your partner finds the code under Family, then Household.',
      code: 'Invite code',
      action: 'Join the household',
    },
    download: {
      title: 'Getting things ready',
      text: 'Fetching your family’s records, so that they work offline too.',
      waiting: 'This phone needs a connection once. We’ll carry on as soon as there is one.',
    },
  },
};
