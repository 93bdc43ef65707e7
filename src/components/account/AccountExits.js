const AccountExits = () => null;

export default AccountExits;
