import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {isOpenAt} from '../../../rules/timeWindows';
import {useSaveSchedule} from '../../api/schedules';
import {radius, space} from '../../assets/theme';
import SwitchMark from '../../components/SwitchMark';
import Touchable from '../../components/Touchable';
import useNow from '../../hooks/useNow';
import useProblemText from '../../hooks/useProblemText';
import useReadOnly from '../../hooks/useReadOnly';
import useToast from '../../hooks/useToast';
import WindowRow from '../windows/WindowRow';

const statusTones = {open: 'warning', enabled: 'success', disabled: 'neutral'};

const statusOf = (schedule, timeZone, now) => {
  if (!schedule.enabled) {
    return 'disabled';
  }
  return isOpenAt(schedule, timeZone, now) ? 'open' : 'enabled';
};

const ScheduleRow = ({unit, schedule, onEdit}) => {
  const {t} = useTranslation();
  const readOnly = useReadOnly();
  const problemText = useProblemText();
  const showToast = useToast();
  const saveSchedule = useSaveSchedule(unit.id);
  const {id, name, type, enabled} = schedule;
  const status = statusOf(schedule, unit.timeZone, useNow());

  // The switch moves only once the server agrees, since it stands for an open door.
  const toggle = () =>
    saveSchedule
      .mutateAsync({id, enabled: !enabled})
      .catch(({code}) => showToast(problemText(code)));

  return (
    <WindowRow
      item={schedule}
      icon={type === 'weekly' ? 'calendar-sync' : 'calendar-clock'}
      tone={enabled ? 'brand' : 'neutral'}
      title={name}
      status={{
        label: t(`schedules.status.${status}`),
        tone: statusTones[status],
      }}
      onPress={onEdit}
      controls={
        <Touchable
          role="switch"
          aria-label={name}
          aria-checked={enabled}
          disabled={readOnly}
          style={styles.switch}
          contentStyle={(readOnly || saveSchedule.isPending) && styles.dimmed}
          onPress={toggle}
        >
          <SwitchMark value={enabled} />
        </Touchable>
      }
    />
  );
};

const styles = StyleSheet.create({
  switch: {paddingHorizontal: space.s, borderRadius: radius.card},
  dimmed: {opacity: 0.5},
});

export default ScheduleRow;
