export default {
  empty: 'No entries yet',
  about: 'Every buzz, key use and scheduled entry shows here as it happens.',
  emptyFiltered: 'There are none of this type.',
  filter: 'Filter',
  filters: {
    all: 'All entries',
    forwarded_call: 'Forwarded calls',
    missed_call: 'Missed calls',
    fob_entry: 'Key entries',
    schedule_entry: 'Scheduled entries',
  },
  older: 'Show older entries',
};
