import {useController} from 'react-hook-form';

import Choices from '../Choices';
import FieldFrame from './FieldFrame';

/** Choices as a field. `onPicked` hears of each change. */
const ChoiceField = ({name, label, hint, onPicked, ...props}) => {
  const {field, fieldState} = useController({name});

  const change = (value) => {
    field.onChange(value);
    onPicked?.(value);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Choices label={label} value={field.value} onChange={change} {...props} />
    </FieldFrame>
  );
};

export default ChoiceField;
