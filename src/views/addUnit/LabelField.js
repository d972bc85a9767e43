import {useTranslation} from 'react-i18next';

import TextField from '../../components/form/TextField';

const LabelField = (props) => {
  const {t} = useTranslation();
  return (
    <TextField
      name="label"
      label={t('addUnit.place.label')}
      placeholder={t('addUnit.place.labelExample')}
      hint={t('addUnit.place.labelHint')}
      autoCapitalize="words"
      autoComplete="off"
      {...props}
    />
  );
};

export default LabelField;
