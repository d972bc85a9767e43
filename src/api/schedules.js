import {useDeleteItem, useSaveItem, useUnitList} from './unitLists';

const useSchedules = (unitId) => useUnitList('schedules', unitId);
const useSaveSchedule = (unitId) => useSaveItem('schedules', unitId);
const useDeleteSchedule = (unitId) => useDeleteItem('schedules', unitId);

export {useDeleteSchedule, useSaveSchedule, useSchedules};
