import DocumentsTab, { DocumentsAction } from '../documents/DocumentsTab.js';
import GrowthTab, { GrowthAction } from '../growth/GrowthTab.js';
import MedicinesTab, { MedicinesAction } from '../medicines/MedicinesTab.js';
import ScheduleTab, { ScheduleAction } from '../schedules/ScheduleTab.js';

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
