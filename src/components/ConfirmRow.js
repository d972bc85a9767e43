import {useState} from 'react';

import ConfirmDialog from './ConfirmDialog';
import Row from './Row';

/** A row that asks, then runs `mutation` with `variables`. `dialog` holds ConfirmDialog's words. */
const ConfirmRow = ({
  dialog,
  mutation,
  variables,
  danger = true,
  onDone,
  ...rowProps
}) => {
  const [asking, setAsking] = useState(false);

  const ask = () => {
    mutation.reset();
    setAsking(true);
  };

  const confirm = () =>
    mutation.mutateAsync(variables).then(
      () => {
        setAsking(false);
        onDone?.();
      },
      // The dialog stays open, and shows the mutation's error.
      () => {},
    );

  return (
    <>
      <Row edits danger={danger} onPress={ask} {...rowProps} />
      {asking && (
        <ConfirmDialog
          danger={danger}
          mutation={mutation}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
          {...dialog}
        />
      )}
    </>
  );
};

export default ConfirmRow;
