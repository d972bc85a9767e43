import {useController} from 'react-hook-form';

import Card from '../Card';
import SwitchRow from '../SwitchRow';

const SwitchField = ({name, label, hint}) => {
  const {field} = useController({name});
  return (
    <Card>
      <SwitchRow
        title={label}
        detail={hint}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
};

export default SwitchField;
