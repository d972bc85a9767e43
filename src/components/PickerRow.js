import {useState} from 'react';

import PickerDialog from './PickerDialog';
import Row from './Row';

/** A settings row that shows its value, and opens a PickerDialog to change it. */
const PickerRow = ({title, options, search, value, onPick, ...rowProps}) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <>
      <Row
        title={title}
        detail={chosen?.label ?? value}
        endIcon="chevron-right"
        onPress={() => setOpen(true)}
        {...rowProps}
      />
      {open && (
        <PickerDialog
          title={title}
          options={options}
          search={search}
          value={value}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default PickerRow;
