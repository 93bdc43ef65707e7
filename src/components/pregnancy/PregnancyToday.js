const PregnancyToday = () => null;

export default PregnancyToday;
