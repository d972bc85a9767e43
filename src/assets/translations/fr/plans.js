const plans = {
  intervals: {
    month: 'Mensuel',
    year: 'Annuel',
  },
  names: {
    month: 'Forfait mensuel',
    year: 'Forfait annuel',
  },
  per: {
    month: '{{currency}} par mois',
    year: '{{currency}} par an',
  },
  pitch: {
    month: 'Annulable en tout temps.',
    year: 'Soit {{monthly}} par mois.',
  },
  saving: 'Économisez {{price}}',
  promise: {
    title: 'Remboursement garanti {{days}} jours',
    text: 'Si le service ne fonctionne pas dans votre immeuble, demandez un remboursement dans les {{days}} jours.',
  },
  sheet: {
    title: 'Paiement',
    pay: 'Payer {{price}}',
    renews: {
      month:
        'Se renouvelle chaque mois à {{price}}, sauf si vous désactivez le renouvellement dans les réglages du logement.',
      year: 'Se renouvelle chaque année à {{price}}, sauf si vous désactivez le renouvellement dans les réglages du logement.',
    },
  },
  store: {
    label: 'La boutique locale va',
    approve: 'Approuver',
    refuse: 'Refuser',
    timeout: 'Tarder',
  },
  troubles: {
    pending: {
      title: 'Ce logement n’a pas de forfait',
      text: 'Choisissez-en un pour obtenir un numéro.',
      action: 'Choisir un forfait',
    },
    declined: {
      title: 'Le renouvellement a été refusé',
      text: 'Votre interphone fonctionne jusqu’au {{date}}.',
      action: 'Réessayer le paiement',
    },
    past_due: {
      title: 'Votre forfait est en souffrance',
      text: 'Les visiteurs entendent une tonalité d’occupation jusqu’au paiement.',
      action: 'Réessayer le paiement',
    },
    resumable: {
      title: 'Votre forfait est annulé',
      text: 'Les visiteurs entendent une tonalité d’occupation. Vous pouvez reprendre sans frais jusqu’au {{date}}.',
      action: 'Reprendre le forfait',
    },
    canceled: {
      title: 'Votre forfait a pris fin',
      text: 'Les visiteurs entendent une tonalité d’occupation tant qu’il n’y a pas de forfait.',
      action: 'Choisir un forfait',
    },
  },
};

export default plans;
