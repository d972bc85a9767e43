export default {
  empty: 'Aucune entrée pour l’instant',
  about:
    'Chaque appel et chaque entrée par clé ou par horaire paraît ici en direct.',
  emptyFiltered: 'Il n’y en a aucune de ce type.',
  filter: 'Filtrer par type',
  filters: {
    all: 'Tout',
    forwarded_call: 'Renvoyés',
    missed_call: 'Manqués',
    fob_entry: 'Clé',
    schedule_entry: 'Horaire',
  },
  older: 'Voir les entrées plus anciennes',
};
