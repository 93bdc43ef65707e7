import { timeContraction } from '../support/pregnancySteps.js';
import { screen, segment, sheet, step, tab, view } from './stops.js';
import { field } from '../support/steps.js';

export const expecting = {
  title: 'a pregnancy, up to the birth',
  family: { demo: true, children: [{ weeksPregnant: 38 }] },
  stops: [
    tab(
      'Pregnancy',
      screen('HelpSigns', 'Signs that need help now'),
      segment('To-dos', sheet('PregnancyTodo', 'Add a to-do')),
      segment('Checks'),
    ),
    tab('Discover'),
    tab(
      'Today',
      screen('Kicks', 'Kicks', view('counting', 'Start counting'), sheet('Help', 'Finish')),
      screen(
        'Contractions',
        'Contractions',
        view('timed', (phone) => timeContraction(phone, 50)),
        sheet('EditContraction', 'Add a contraction'),
      ),
      screen(
        'MaternityRecord',
        'Record',
        sheet('MaternityContact', 'Your doctor'),
        screen('MaternityFields', 'Edit: Results'),
        screen('MaternityVisit', 'Add a visit'),
      ),
    ),
    step('BabyIsHere', 'Baby is here'),
    step('Today', [(phone) => field(phone, 'Name').fill('Ida'), 'Save the birth']),
    tab('Family', screen('PregnancyRecords', 'Pregnancy records')),
  ],
};

export const recovering = {
  title: 'For you',
  family: { demo: true, children: [{ ageDays: 30 }] },
  stops: [
    tab(
      'Family',
      screen(
        'ForYou',
        'For you',
        sheet('MoodEntry', [
          (phone) => phone.getByRole('radio', { name: 'Good' }).click(),
          'Add a note',
        ]),
        segment('Exercises', screen('Exercise', 'Longer holds')),
        segment('Body', sheet('BodyNote', 'Write a body note')),
      ),
    ),
  ],
};
