import { useChildren } from '../../context/ChildContext.js';
import { joinDetails } from '../../utils/format.js';

/** Gives a function that puts a child's name before a text, where there is more than one child. */
export const useNameAmongSiblings = () => {
  const { children } = useChildren();
  return (childId, text) =>
    joinDetails(children.length > 1 && children.find(({ id }) => id === childId)?.name, text);
};
