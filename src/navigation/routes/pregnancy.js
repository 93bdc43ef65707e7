import ArchiveChildScreen from '../../screens/pregnancy/ArchiveChildScreen.js';
import ArchivedChildrenScreen from '../../screens/pregnancy/ArchivedChildrenScreen.js';
import BabyIsHereScreen from '../../screens/pregnancy/BabyIsHereScreen.js';
import ContractionsScreen from '../../screens/pregnancy/ContractionsScreen.js';
import EditContractionScreen from '../../screens/pregnancy/EditContractionScreen.js';
import KicksScreen from '../../screens/pregnancy/KicksScreen.js';
import MaternityContactScreen from '../../screens/pregnancy/MaternityContactScreen.js';
import MaternityFieldsScreen from '../../screens/pregnancy/MaternityFieldsScreen.js';
import MaternityRecordScreen from '../../screens/pregnancy/MaternityRecordScreen.js';
import MaternityVisitScreen from '../../screens/pregnancy/MaternityVisitScreen.js';
import PregnancyRecordsScreen from '../../screens/pregnancy/PregnancyRecordsScreen.js';
import TodoScreen from '../../screens/pregnancy/TodoScreen.js';
import BodyNoteScreen from '../../screens/recovery/BodyNoteScreen.js';
import ExerciseScreen from '../../screens/recovery/ExerciseScreen.js';
import ForYouScreen from '../../screens/recovery/ForYouScreen.js';
import HelpSignsScreen from '../../screens/recovery/HelpSignsScreen.js';
import MoodEntryScreen from '../../screens/recovery/MoodEntryScreen.js';
import RecoveryDateScreen from '../../screens/recovery/RecoveryDateScreen.js';

export const pregnancyRoutes = [
  { name: 'PregnancyTodo', component: TodoScreen, isSheet: true },
  { name: 'Contractions', component: ContractionsScreen },
  { name: 'EditContraction', component: EditContractionScreen, isSheet: true },
  { name: 'Kicks', component: KicksScreen },
  { name: 'MaternityRecord', component: MaternityRecordScreen },
  { name: 'MaternityContact', component: MaternityContactScreen, isSheet: true },
  { name: 'MaternityFields', component: MaternityFieldsScreen },
  { name: 'MaternityVisit', component: MaternityVisitScreen },

  { name: 'BabyIsHere', component: BabyIsHereScreen },
  { name: 'PregnancyRecords', component: PregnancyRecordsScreen },
  { name: 'ArchiveChild', component: ArchiveChildScreen },
  { name: 'ArchivedChildren', component: ArchivedChildrenScreen },

  { name: 'ForYou', component: ForYouScreen },
  { name: 'MoodEntry', component: MoodEntryScreen, isSheet: true },
  { name: 'BodyNote', component: BodyNoteScreen, isSheet: true },
  { name: 'Exercise', component: ExerciseScreen },
  { name: 'RecoveryDate', component: RecoveryDateScreen, isSheet: true },
  { name: 'HelpSigns', component: HelpSignsScreen },
];
