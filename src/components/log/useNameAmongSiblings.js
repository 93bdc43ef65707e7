import { isBorn } from '../../../rules/children/index.js';
import { useChildren } from '../../context/ChildContext.js';
import { joinDetails } from '../../utils/format.js';

/** Gives a function that puts a child's name before a text, where there is another to mistake it for. */
export const useNameAmongSiblings = () => {
  const babies = useChildren().children.filter(isBorn);
  return (childId, text) =>
    joinDetails(babies.length > 1 && babies.find(({ id }) => id === childId)?.name, text);
};
