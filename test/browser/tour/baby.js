import { Buffer } from 'node:buffer';

import { i18n } from '../../../src/locales/index.js';
import { trackerFiles } from '../../support/trackerFiles.js';
import { answers, ask } from '../support/asking.js';
import { pdfFile } from '../support/papers.js';
import { tick } from '../support/pregnancySteps.js';
import { button, pickFiles, tapTile } from '../support/steps.js';
import { dialog, named, screen, segment, sheet, tab, until, view } from './stops.js';

const family = { demo: true, children: [{ ageDays: 100 }] };

const tile = (name) => (phone) => tapTile(phone, name);

const logSheet = (type, ...way) => {
  const untilOpen = (phone) =>
    phone.getByRole('dialog', { name: i18n.t(`log.types.${type}`) }).waitFor();
  return named(type, sheet('Log', [...way, untilOpen]));
};

const choosingFile = (label, file) => (phone) => pickFiles(phone, label, file);

export const logging = {
  title: 'Today and History',
  family,
  stops: [
    tab(
      'Today',
      logSheet('breast', tile('Breast')),
      logSheet('bottle', tile('Bottle')),
      logSheet('nappy', tile('Nappy')),
      sheet('MoreEntries', tile('More')),
      logSheet('sleep', tile('More'), 'An earlier sleep'),
      logSheet('pump', tile('More'), 'Pumping'),
      logSheet('solids', tile('More'), 'Solids'),
      logSheet('temperature', tile('More'), 'Temperature'),
      logSheet('note', tile('More'), 'Note'),
      sheet('Forecast', 'Next feed'),
      sheet('Children', '.*Switch child'),
      screen('Emergency', 'Emergency', sheet('OwnNumber', 'Add a number')),
    ),
    tab(
      'History',
      dialog('calendar', 'Go to a day'),
      screen('Patterns', 'See the pattern'),
      named('editing', sheet('Log', 'Breastfeed')),
    ),
  ],
};

export const reading = {
  title: 'Ask and Discover',
  family,
  stops: [
    tab(
      'Ask',
      view('an answer', [
        (phone) => ask(phone, 'How many naps are usual at this age?'),
        (phone) => answers(phone).waitFor(),
      ]),
      screen('Guide', 'Read the guide'),
      view('the Help card', (phone) => ask(phone, 'My baby is not breathing')),
      screen('Guides', 'Browse the guides'),
    ),
    tab(
      'Discover',
      screen('Leaps', 'Leaps'),
      screen('Leap', 'Leap \\d'),
      screen('Journey', 'Journey'),
      screen('Chapter', 'You are here'),
      screen(
        'Milestones',
        'Milestones',
        sheet('Milestone', (phone) => tick(phone, 'Sits without support').click()),
      ),
      sheet('Play', 'How to play'),
    ),
  ],
};

const savingDocument = {
  ...sheet('DocumentForm', choosingFile('Take a photo', pdfFile('Birth_certificate.pdf'))),
  leave: (phone) => button(phone, 'Save').click(),
};

export const health = {
  title: 'the health record',
  family,
  phone: { permissions: { camera: 'denied' } },
  stops: [
    tab(
      'Family',
      screen(
        'Health',
        'Health record',
        segment('Growth', sheet('Measurement', 'Add a measurement')),
        segment('Check-ups', sheet('Appointment', 'U4')),
        segment('Vaccinations', sheet('Appointment', 'Add a vaccination')),
        segment(
          'Medicines',
          sheet('MedicineForm', 'Add a medicine'),
          screen('Medicine', 'Vitamin D', sheet('Dose', 'Log an earlier dose')),
        ),
        segment(
          'Documents',
          savingDocument,
          view('with a document', []),
          screen('Document', 'Birth.certificate'),
        ),
      ),
    ),
  ],
};

const TRACKER_EXPORT = {
  name: 'huckleberry.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(trackerFiles['huckleberry.csv'].replaceAll('2025-02', '2026-05')),
};

export const household = {
  title: 'the household and its settings',
  family,
  stops: [
    tab(
      'Family',
      screen('Household', 'Household', sheet('Member', 'Ben')),
      screen(
        'Settings',
        'Settings',
        sheet('YourName', 'Anna'),
        screen('Paywall', 'Subscription'),
        sheet('Export', 'Export your data'),
        screen('About', 'About'),
        sheet('Parting', 'Delete your account', dialog('question', 'Delete your account')),
      ),
      screen(
        'EditChild',
        (phone) => phone.getByRole('button', { name: /^Mila/ }).last().click(),
        screen('ArchiveChild', 'Archive or delete'),
      ),
      screen('AddChild', 'Add a child'),
      screen('Report', 'Report for an appointment'),
      screen(
        'Import',
        'Import your history',
        named(
          'preview',
          screen(
            'Import',
            [choosingFile('Choose files', TRACKER_EXPORT), until('Add another child')],
            screen('ImportChild', 'Add another child'),
          ),
        ),
      ),
    ),
  ],
};
