const AppGuard = ({ children }) => children;

export default AppGuard;
