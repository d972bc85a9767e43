import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useFormContext, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import useUnloadWarning from '../../hooks/useUnloadWarning';
import ConfirmDialog from '../ConfirmDialog';

/** Asks before the screen of a form with unsaved changes is left, by any way. */
const LeaveWarning = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {getValues, getFieldState} = useFormContext();
  const {isDirty} = useFormState();
  const [heldAction, setHeldAction] = useState(null);

  // A form that was just saved or reset is clean already, one render before `isDirty` says so.
  const isStillDirty = () =>
    Object.keys(getValues()).some((name) => getFieldState(name).isDirty);

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({data: {action}}) =>
    isStillDirty() ? setHeldAction(action) : navigation.dispatch(action),
  );

  const leave = () => {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  };

  return (
    heldAction && (
      <ConfirmDialog
        title={t('common.unsaved.title')}
        text={t('common.unsaved.text')}
        confirmLabel={t('common.unsaved.discard')}
        cancelLabel={t('common.unsaved.keep')}
        onConfirm={leave}
        onClose={() => setHeldAction(null)}
      />
    )
  );
};

export default LeaveWarning;
