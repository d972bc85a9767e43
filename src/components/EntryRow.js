import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import useDates from '../hooks/useDates';
import useLayout from '../hooks/useLayout';
import AppText from './AppText';
import Row from './Row';

const looks = {
  forwarded_call: {icon: 'phone-in-talk', tone: 'brand'},
  fob_entry: {icon: 'key-variant', tone: 'success'},
  schedule_entry: {icon: 'calendar-clock', tone: 'success'},
  missed_call: {icon: 'phone-missed', tone: 'neutral'},
};

const minutesAndSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** An entry's source as its title, and its outcome as its detail. */
const describeEntry = ({kind, outcome, sourceName, durationSec}, t) => {
  const isNamed = sourceName && kind !== 'missed_call';
  const result = t(`entries.outcomes.${outcome}`);
  return {
    title: isNamed
      ? t(`entries.sources.${kind}`, {name: sourceName})
      : t(`entries.kinds.${kind}`),
    detail:
      outcome === 'answered' && durationSec > 0
        ? `${result} · ${minutesAndSeconds(durationSec)}`
        : result,
  };
};

/** One entry of the log. `timeZone` is its unit's. */
const EntryRow = ({entry, timeZone}) => {
  const {t} = useTranslation();
  const dates = useDates(timeZone);
  const {isCramped} = useLayout();

  const when = (
    <View style={!isCramped && styles.atRight}>
      <AppText variant="detail" muted>
        {dates.time(entry.at)}
      </AppText>
      {!dates.isToday(entry.at) && (
        <AppText variant="detail" muted>
          {dates.day(entry.at)}
        </AppText>
      )}
    </View>
  );

  return (
    <Row {...looks[entry.kind]} {...describeEntry(entry, t)} aside={when} />
  );
};

const styles = StyleSheet.create({
  atRight: {alignItems: 'flex-end'},
});

export default EntryRow;
