export default {
  about:
    'Pendant un horaire, la porte s’ouvre pour toute personne qui sonne, sans appeler vos téléphones.',
  empty: 'Aucun horaire pour l’instant',
  add: 'Nouvel horaire',
  addFirst: 'Créer un horaire',
  edit: 'Modifier l’horaire',
  name: 'Nom',
  nameHint: 'Paraît dans le journal, par exemple «\u00a0Livraisons\u00a0».',
  type: 'Type',
  savedEnded: 'Enregistré. Ce moment est passé\u00a0: l’horaire est désactivé.',
  status: {open: 'En cours', enabled: 'Activé', disabled: 'Désactivé'},
  delete: {
    action: 'Supprimer l’horaire',
    title: 'Supprimer cet horaire?',
    text: '«\u00a0{{name}}\u00a0» n’ouvrira plus la porte. Ses entrées restent dans le journal.',
    confirm: 'Supprimer',
  },
};
