import {useTranslation} from 'react-i18next';

import TextField from './TextField';

const EmailField = (props) => {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('common.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
