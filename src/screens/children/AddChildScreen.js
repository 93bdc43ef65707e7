import ChildSteps from '../../components/children/ChildSteps.js';

const AddChildScreen = ({ navigation }) => (
  <ChildSteps onCreated={() => navigation.popTo('Main', { screen: 'Today' })} />
);

export default AddChildScreen;
