import DocumentsAction from '../documents/DocumentsAction.js';
import DocumentsTab from '../documents/DocumentsTab.js';
import GrowthAction from '../growth/GrowthAction.js';
import GrowthTab from '../growth/GrowthTab.js';
import MedicinesAction from '../medicines/MedicinesAction.js';
import MedicinesTab from '../medicines/MedicinesTab.js';
import ScheduleAction from '../schedules/ScheduleAction.js';
import ScheduleTab from '../schedules/ScheduleTab.js';

/** Each tab's cards and footer button take the `child`, and the record `kind` if it names one. */
export const HEALTH_TABS = [
  {
    name: 'growth',
    icon: 'show-chart',
    Cards: GrowthTab,
    Action: GrowthAction,
    startsAtBirth: true,
  },
  {
    name: 'checkups',
    icon: 'stethoscope',
    kind: 'checkup',
    Cards: ScheduleTab,
    Action: ScheduleAction,
    startsAtBirth: true,
  },
  {
    name: 'vaccinations',
    icon: 'vaccines',
    kind: 'vaccination',
    Cards: ScheduleTab,
    Action: ScheduleAction,
    startsAtBirth: true,
  },
  {
    name: 'medicines',
    icon: 'medication',
    Cards: MedicinesTab,
    Action: MedicinesAction,
    startsAtBirth: true,
  },
  { name: 'documents', icon: 'folder', Cards: DocumentsTab, Action: DocumentsAction },
];
