const common = {
  back: 'Retour',
  cancel: 'Annuler',
  change: 'Modifier',
  choose: 'Choisir',
  close: 'Fermer',
  continue: 'Continuer',
  copy: 'Copier',
  copied: 'Copié!',
  copyFailed: 'La copie a échoué. Sélectionnez le texte pour le copier.',
  delete: 'Supprimer',
  done: 'Terminé',
  save: 'Enregistrer',
  retry: 'Réessayer',
  search: 'Rechercher',
  noMatch: 'Aucun résultat. Essayez avec moins de lettres.',
  loading: 'Chargement',
  loadFailed: 'Le chargement a échoué',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  email: 'Courriel',
  password: 'Mot de passe',
  passwordRule: 'Au moins {{length}} caractères.',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  connection: {
    offline: 'Vous êtes hors ligne.',
    unreachable: 'Le serveur est injoignable.',
    readOnly: 'Les données enregistrées sont en lecture seule.',
  },
  unsaved: {
    title: 'Abandonner vos modifications?',
    text: 'Ce que vous avez saisi n’a pas été enregistré.',
    discard: 'Abandonner',
    keep: 'Continuer à modifier',
  },
  practice: {
    title: 'Mode d’essai',
    network:
      'Les appels restent sur le réseau d’essai : aucun vrai téléphone ne sonne.',
    store:
      'Les forfaits viennent de la boutique locale : aucun vrai paiement n’a lieu.',
    open: 'Ouvrir l’interphone d’essai',
  },
  crash: {
    title: 'Un problème est survenu',
    text: 'Votre interphone n’est pas touché.',
  },
};

export default common;
