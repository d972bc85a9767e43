import {useTranslation} from 'react-i18next';

import Choices from '../../components/Choices';
import ZoneNote from '../windows/ZoneNote';

const kinds = ['forwarded_call', 'missed_call', 'fob_entry', 'schedule_entry'];

/** With no `kind`, all entries show. */
const LogFilter = ({kind, timeZone, onChange}) => {
  const {t} = useTranslation();
  const options = [undefined, ...kinds].map((value) => ({
    value,
    label: t(`log.filters.${value ?? 'all'}`),
  }));

  return (
    <>
      <Choices
        label={t('log.filter')}
        options={options}
        value={kind}
        onChange={onChange}
      />
      <ZoneNote timeZone={timeZone} />
    </>
  );
};

export default LogFilter;
