import { useShownRecord } from '../../context/useShownRecord.js';

/** Hands a screen the `child` that its route names, and closes it if either parent deletes them. */
export const withChild = (ChildScreen) => {
  const ScreenWithChild = (props) => {
    const child = useShownRecord('child', props.route.params.childId);
    return child && <ChildScreen {...props} child={child} />;
  };
  return ScreenWithChild;
};
