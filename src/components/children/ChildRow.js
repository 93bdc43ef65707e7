import { isBorn } from '../../../rules/children/index.js';
import { useFormat } from '../../context/FormatContext.js';
import ListRow from '../ListRow.js';

const ChildRow = ({ child, ...rowProps }) => {
  const format = useFormat();
  const look = isBorn(child)
    ? { icon: 'child-care', tone: 'primary' }
    : { icon: 'pregnant-woman', tone: 'breast' };

  return (
    <ListRow {...look} title={format.childName(child)} detail={format.age(child)} {...rowProps} />
  );
};

export default ChildRow;
