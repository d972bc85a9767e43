import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {dialForms, formatPhoneNumber} from '../../../rules/phoneNumbers';
import {managerEmailDrafted} from '../../redux/drafts';

/** The email to the building manager: our words in the chosen language, under whatever the user changed. */
const useManagerEmail = ({label, phoneNumber}) => {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector((state) => state.drafts.managerEmails[phoneNumber]);
  const language = draft?.language ?? i18n.language;
  const values = {
    lng: language,
    label,
    number: formatPhoneNumber(phoneNumber),
    ...dialForms(phoneNumber),
  };
  const store = (email) => dispatch(managerEmailDrafted({phoneNumber, email}));

  return {
    language,
    subject: draft?.subject ?? t('addUnit.email.draftSubject', values),
    body: draft?.body ?? t('addUnit.email.draftBody', values),
    isEdited: draft?.subject !== undefined || draft?.body !== undefined,
    edit: (changes) => store({...draft, language, ...changes}),
    startOver: (newLanguage) => store({language: newLanguage}),
  };
};

export default useManagerEmail;
