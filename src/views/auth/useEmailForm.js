import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useDispatch, useStore} from 'react-redux';

import useServerForm from '../../hooks/useServerForm';
import {emailTyped} from '../../redux/session';

/** A form of the signed-out screens, which hand the typed email on to one another. */
const useEmailForm = ({defaultValues, ...options}) => {
  const dispatch = useDispatch();
  const {typedEmail} = useStore().getState().session;
  const form = useServerForm({
    ...options,
    defaultValues: {email: typedEmail, ...defaultValues},
  });
  const email = useWatch({control: form.control, name: 'email'});
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      dispatch(emailTyped(email));
    }
  }, [dispatch, email, isFocused]);

  return form;
};

export default useEmailForm;
