import ChildSteps from '../../components/children/ChildSteps.js';

/** Adds a child in the middle of an import, and returns to its preview. */
const ImportChildScreen = ({ navigation }) => (
  <ChildSteps onCreated={() => navigation.popTo('Import')} />
);

export default ImportChildScreen;
