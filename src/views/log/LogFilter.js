import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import PickerRow from '../../components/PickerRow';
import ZoneNote from '../windows/ZoneNote';

const kinds = [
  'all',
  'forwarded_call',
  'missed_call',
  'fob_entry',
  'schedule_entry',
];

const LogFilter = ({kind, timeZone, onChange}) => {
  const {t} = useTranslation();
  const options = kinds.map((value) => ({
    value,
    label: t(`log.filters.${value}`),
  }));

  return (
    <>
      <Card>
        <PickerRow
          title={t('log.filter')}
          detail={undefined}
          aside={t(`log.filters.${kind}`)}
          endIcon="chevron-down"
          options={options}
          value={kind}
          onPick={onChange}
        />
      </Card>
      <ZoneNote timeZone={timeZone} />
    </>
  );
};

export default LogFilter;
