import { phoneState } from '../phoneState.js';

/** @type {Widgets} */
export const widgets = { update: (glances) => phoneState.set({ widgets: glances }) };

/** @type {LiveActivity} */
export const liveActivity = { update: (feeds) => phoneState.set({ liveActivity: feeds }) };
