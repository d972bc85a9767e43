import {useTranslation} from 'react-i18next';

import {formatPhoneNumber} from '../../../rules/phoneNumbers';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import NoFreeNumbers from './NoFreeNumbers';

/** Whether `search`, a useFreeNumbers query, found any, so that no one pays for an area code that has none. */
const Availability = ({search, areaCode, onPick}) => {
  const {t} = useTranslation();

  if (!search.data) {
    return search.error ? (
      <ErrorNotice error={search.error} onRetry={search.refetch} />
    ) : (
      <Notice icon="magnify" text={t('addUnit.numbers.checking', {areaCode})} />
    );
  }

  const {items, nearby} = search.data;
  return items.length === 0 ? (
    <NoFreeNumbers areaCode={areaCode} nearby={nearby} onPick={onPick} />
  ) : (
    <Notice
      tone="success"
      text={t('addUnit.numbers.free', {
        areaCode,
        example: formatPhoneNumber(items[0].number),
      })}
    />
  );
};

export default Availability;
