import Screen from '../../components/Screen.js';

const PregnancyScreen = () => <Screen title="Pregnancy" />;

export default PregnancyScreen;
