const DiscoverCards = () => null;

export default DiscoverCards;
