export default {
  about:
    'During a schedule, the door opens for anyone who buzzes, and no phone rings.',
  empty: 'No schedules yet',
  add: 'New schedule',
  addFirst: 'Create a schedule',
  edit: 'Edit schedule',
  name: 'Name',
  nameHint: 'Shown in the log, like “Deliveries”.',
  type: 'Type',
  savedEnded: 'Saved. This time has passed, so the schedule is disabled.',
  status: {open: 'On now', enabled: 'Enabled', disabled: 'Disabled'},
  delete: {
    action: 'Delete schedule',
    title: 'Delete this schedule?',
    text: '“{{name}}” will no longer open the door. Its entries stay in the log.',
    confirm: 'Delete',
  },
};
