const PastPregnancyLinks = () => null;

export default PastPregnancyLinks;
