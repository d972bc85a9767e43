export default {
  empty: 'Aucune entrée pour l’instant',
  about:
    'Chaque appel et chaque entrée par clé ou par horaire paraît ici en direct.',
  emptyFiltered: 'Il n’y en a aucune de ce type.',
  filter: 'Filtre',
  filters: {
    all: 'Toutes les entrées',
    forwarded_call: 'Appels renvoyés',
    missed_call: 'Appels manqués',
    fob_entry: 'Entrées par clé',
    schedule_entry: 'Entrées par horaire',
  },
  older: 'Voir les entrées plus anciennes',
};
