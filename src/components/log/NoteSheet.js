import EntrySheet from './EntrySheet.js';
import { useEntryForm } from './useEntryForm.js';

const NoteSheet = (entry) => <EntrySheet form={useEntryForm(entry)} />;

export default NoteSheet;
