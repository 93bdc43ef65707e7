import AppText from './AppText.js';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const CheckRow = ({ title, checked, onChange, tone = 'primary', ...rowProps }) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    title={<AppText>{title}</AppText>}
    leading={
      <Icon
        name={checked ? 'check-circle' : 'radio-button-unchecked'}
        tone={checked ? tone : 'border'}
        size={28}
      />
    }
    trailing={null}
    {...rowProps}
  />
);

export default CheckRow;
