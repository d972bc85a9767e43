export default {
  empty: 'No entries yet',
  about: 'Every buzz, key use and scheduled entry shows here as it happens.',
  emptyFiltered: 'There are none of this type.',
  filter: 'Filter by type',
  filters: {
    all: 'All',
    forwarded_call: 'Forwarded',
    missed_call: 'Missed',
    fob_entry: 'Key',
    schedule_entry: 'Schedule',
  },
  older: 'Show older entries',
};
