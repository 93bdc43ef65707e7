import Screen from '../../components/Screen.js';

const AskScreen = () => <Screen title="Ask" />;

export default AskScreen;
