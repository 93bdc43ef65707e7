import Screen from '../../components/Screen.js';

const DiscoverScreen = () => <Screen title="Discover" />;

export default DiscoverScreen;
