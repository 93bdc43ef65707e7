import { forecastRhythm } from '../../../rules/forecast/index.js';
import { maternitySections } from '../../../rules/pregnancy/index.js';
import { HEALTH_TABS } from '../../../src/components/health/healthTabs.js';
import { CARE_LOOK } from '../../../src/constants/careTypes.js';
import { chapters } from '../../../src/data/chapters/index.js';
import { exercises } from '../../../src/data/exercises/index.js';
import { guides } from '../../../src/data/guides/index.js';
import { milestones } from '../../../src/data/milestones/index.js';
import { baby, historyOf, now, pregnancy, today } from './app.js';

const history = historyOf(baby);
const ofKind = (name) => history.filter(({ kind }) => kind === name);

const [medicine] = ofKind('medication');
const [forecast] = forecastRhythm({
  child: baby,
  events: ofKind('careEvent'),
  now,
  timeZone: 'Europe/Berlin',
});

const certificate = {
  kind: 'document',
  id: 'certificate',
  childId: baby.id,
  title: 'Birth certificate',
  category: 'certificate',
  mimeType: 'image/jpeg',
  remoteId: 'certificate',
  createdAt: now,
  updatedAt: now,
  authorId: 'anna',
};

const ofBaby = { childId: baby.id };
const ofPregnancy = { childId: pregnancy.id };

const tabs = (...names) => names.map((screen) => ({ screen }));
const healthTabs = HEALTH_TABS.map(({ name }) => ({ tab: name }));

export const babyRecords = [...history, certificate];

/** By route, the parameters of each visit. */
export const babyVisits = {
  Main: tabs('Today', 'History', 'Ask', 'Discover', 'Family'),
  Appointment: [{ ...ofBaby, kind: 'vaccination' }],
  ArchiveChild: [ofBaby],
  Chapter: [{ chapterId: chapters[0].id }],
  Document: [{ id: certificate.id }],
  DocumentForm: [{ id: certificate.id }],
  Dose: [{ medicine }],
  EditChild: [ofBaby],
  Exercise: [{ exerciseId: exercises[0].id }],
  Forecast: [{ ...ofBaby, forecast: { ...forecast, tone: 'breast' } }],
  Guide: [{ guideId: guides[0].id }],
  Health: healthTabs,
  Help: [{ help: 'urgent' }],
  Leap: [{ leapNo: 1 }],
  Log: Object.keys(CARE_LOOK).map((type) => ({ type })),
  Measurement: [ofBaby],
  Medicine: [{ id: medicine.id }],
  MedicineForm: [{ id: medicine.id }],
  Member: [{ userId: 'ben', name: 'Ben' }],
  Milestone: [{ ...ofBaby, milestoneId: milestones[0].id }],
  MoodEntry: [{ date: today }],
  Parting: [{ way: 'signOut' }],
  TickOff: [{ ...ofBaby, kind: 'vaccination', which: 'due' }],
};

export const pregnancyVisits = {
  Main: [
    ...['weeks', 'todos', 'checks'].map((view) => ({ screen: 'Pregnancy', params: { view } })),
    ...tabs('Today', 'Ask', 'Discover', 'Family'),
  ],
  BabyIsHere: [ofPregnancy],
  Contractions: [ofPregnancy],
  EditContraction: [ofPregnancy],
  Health: healthTabs,
  Kicks: [ofPregnancy],
  MaternityContact: [{ name: 'midwife' }],
  MaternityFields: [{ ...ofPregnancy, sectionId: maternitySections[0].id }],
  MaternityRecord: [ofPregnancy],
  MaternityVisit: [ofPregnancy],
  PregnancyRecords: [ofPregnancy],
  PregnancyTodo: [{ ...ofPregnancy, week: 31 }],
};
