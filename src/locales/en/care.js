import documents from './documents.js';
import medicines from './medicines.js';
import reminders from './reminders.js';

export default { ...documents, ...medicines, ...reminders };
