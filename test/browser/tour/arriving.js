import { newEmail } from '../../support/emails.js';
import { field } from '../support/steps.js';
import { dialog, named, screen, step, tab, until, view } from './stops.js';

const typing = (label, text) => (phone) => field(phone, label).fill(text);

const typeEmail = (phone) => field(phone, 'Email address').fill(newEmail());

const typeCode = async (phone, server) => {
  const [email] = (await phone.getByText('We sent a').innerText()).match(/\S+@example\.org/);
  await field(phone, 'Sign-in code').fill(await server.signInCode(email));
};

export const arriving = {
  title: 'signing in and adding a first baby',
  stops: [
    step(
      'Welcome',
      [],
      screen('Privacy', (phone) => phone.getByRole('link').click()),
    ),
    step('Code', [typeEmail, 'Email me a code']),
    step(
      'SetUp',
      [typeCode, 'Sign in'],
      screen('Settings', 'Settings'),
      screen('JoinHousehold', [typing('Your name', 'Anna'), 'Join with an invite']),
    ),
    step('CreateHousehold', 'Create a household', dialog('countries', '.*Your country')),
    step(
      'Main',
      ['Continue', until('Where are you just now?')],
      view('pregnancy', 'We’re expecting'),
      view('baby', ['Back', 'Baby is here']),
      view('a date left out', ['Continue', until('day, month and year')]),
      view('details', [typing('Name', 'Ida'), typing('Date of birth', '1.6.26'), 'Continue']),
      view('size', 'Continue'),
    ),
    named('first day', step('Today', 'Finish')),
    tab('History'),
  ],
};
