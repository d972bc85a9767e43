import {HOUR, wallClock} from '../../../rules/time';

const usualHours = {startTime: '09:00', endTime: '17:00'};
const allDay = {startTime: '00:00', endTime: '00:00'};

/** The form's values for a stored key or schedule. Fields that its type lacks start as a new one's do. */
const windowValues = ({type, days, date, startDate, endDate, ...times}) => ({
  type,
  days: days ?? [],
  date: date ?? '',
  startDate: startDate ?? '',
  endDate: endDate ?? '',
  startTime: times.startTime ?? usualHours.startTime,
  endTime: times.endTime ?? usualHours.endTime,
});

/** A one-time window from now for an hour, as for a delivery. */
const nextHour = (timeZone) => {
  const start = wallClock(Date.now(), timeZone);
  const end = wallClock(Date.now() + HOUR, timeZone);
  return {
    date: start.date,
    startTime: start.time,
    endDate: end.date === start.date ? '' : end.date,
    endTime: end.time,
  };
};

export {allDay, nextHour, usualHours, windowValues};
