const DueReminders = () => null;

export default DueReminders;
