import Row from './Row';
import SwitchMark from './SwitchMark';

const SwitchRow = ({value, onChange, ...props}) => (
  <Row
    role="switch"
    aria-checked={value}
    mark={<SwitchMark value={value} />}
    onPress={() => onChange(!value)}
    {...props}
  />
);

export default SwitchRow;
