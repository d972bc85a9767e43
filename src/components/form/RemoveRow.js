import {useNavigation} from '@react-navigation/native';
import {useFormContext} from 'react-hook-form';

import Card from '../Card';
import ConfirmRow from '../ConfirmRow';

/** A ConfirmRow that ends what its form edits, then leaves without asking about unsaved changes. */
const RemoveRow = (props) => {
  const navigation = useNavigation();
  const {reset} = useFormContext();

  const leave = () => {
    reset();
    navigation.goBack();
  };

  return (
    <Card>
      <ConfirmRow onDone={leave} {...props} />
    </Card>
  );
};

export default RemoveRow;
