export default {
  types: {
    always: 'Toujours',
    weekly: 'Hebdomadaire',
    range: 'Séjour',
    once: 'Ponctuel',
  },
  typeHints: {
    always: 'Fonctionne en tout temps, jusqu’à ce que vous la révoquiez.',
    weekly: 'Se répète chaque semaine, les jours que vous choisissez.',
    range:
      'Une seule période continue, nuits comprises. La clé expire ensuite.',
    once: 'S’applique une fois, puis se désactive.',
  },
  fields: {
    days: 'Jours',
    date: 'Date',
    startDate: 'Date de début',
    endDate: 'Date de fin',
    startTime: 'Heure de début',
    endTime: 'Heure de fin',
  },
  optional: '{{label}} (facultative)',
  clear: 'Effacer\u00a0: {{label}}',
  choose: 'Choisir',
  done: 'Terminé',
  nextDay: 'Se termine le lendemain.',
  zoneNote: 'Les heures suivent le fuseau du logement\u00a0: {{zone}}.',
  summary: {
    always: 'En tout temps',
    everyDay: 'Tous les jours',
    allDay: 'Toute la journée',
    between: '{{start}} – {{end}}',
    from: 'à partir du {{date}}',
    until: 'jusqu’au {{date}}',
  },
};
