const ReminderKeeper = () => null;

export default ReminderKeeper;
