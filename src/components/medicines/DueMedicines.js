const DueMedicines = () => null;

export default DueMedicines;
