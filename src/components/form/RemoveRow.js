import {useFormContext} from 'react-hook-form';

import useLeave from '../../hooks/useLeave';
import Card from '../Card';
import ConfirmRow from '../ConfirmRow';

/** A ConfirmRow that ends what its form edits, then leaves without asking about unsaved changes. */
const RemoveRow = (props) => {
  const leave = useLeave();
  const {reset} = useFormContext();

  const finish = () => {
    reset();
    leave();
  };

  return (
    <Card>
      <ConfirmRow onDone={finish} {...props} />
    </Card>
  );
};

export default RemoveRow;
