import {useTranslation} from 'react-i18next';

import {textScale} from '../../assets/textScale';
import DateTimeField from '../../components/form/DateTimeField';
import useLayout from '../../hooks/useLayout';

// Where the schemas report a problem that involves the field named.
const relatedFields = {
  date: ['endDate', 'endTime'],
  startDate: ['endDate', 'endTime', 'days'],
  endDate: ['endTime', 'days'],
  startTime: ['endTime'],
};

// An optional date needs room for its Clear button, so on a phone it gets a line to itself.
const leastWidth = {field: 150, optional: 220};

/** One of a window's dates or times. Its name gives its label and its picker. */
const WindowField = ({name, optional = false, ...props}) => {
  const {t} = useTranslation();
  const {isCramped, isWide} = useLayout();
  const label = t(`windows.fields.${name}`);
  const flexBasis =
    leastWidth[optional && !isWide ? 'optional' : 'field'] * textScale;

  return (
    <DateTimeField
      name={name}
      mode={name.endsWith('Time') ? 'time' : 'date'}
      label={optional ? t('windows.optional', {label}) : label}
      related={relatedFields[name]}
      clearable={optional}
      style={!isCramped && {flexGrow: 1, flexBasis}}
      {...props}
    />
  );
};

export default WindowField;
