export default {
  title: 'Notifications',
  status: {
    granted: 'Activées',
    denied: 'Désactivées dans les réglages de l’appareil',
    undetermined: 'Pas encore activées',
    unsupported: 'Non offertes dans ce navigateur',
  },
  test: {
    action: 'Tester',
    title: 'Notification d’essai',
    body: 'C’est ainsi que chaque entrée vous sera signalée.',
  },
  channel: 'Entrées',
  ask: {
    text: 'Recevez une notification chaque fois qu’une personne sonne ou entre.',
    action: 'Activer les notifications',
  },
  denied: {
    title: 'Les notifications sont désactivées',
    text: 'Chaque entrée reste inscrite au journal.',
    inBrowser:
      'Pour les activer, autorisez les notifications dans les paramètres de ce site, près de la barre d’adresse. Chaque entrée reste inscrite au journal.',
    action: 'Ouvrir les réglages',
  },
};
