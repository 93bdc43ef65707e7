import AppText from '../AppText.js';
import Choices from '../Choices.js';

const Question = ({ label, ...choicesProps }) => (
  <>
    <AppText variant="strong">{label}</AppText>
    <Choices label={label} {...choicesProps} />
  </>
);

export default Question;
