const plans = {
  intervals: {
    month: 'Monthly',
    year: 'Annual',
  },
  names: {
    month: 'Monthly plan',
    year: 'Annual plan',
  },
  per: {
    month: '{{currency}} a month',
    year: '{{currency}} a year',
  },
  pitch: {
    month: 'Cancel at any time.',
    year: 'That is {{monthly}} a month.',
  },
  saving: 'Save {{price}}',
  promise: {
    title: '{{days}}-day refund promise',
    text: 'If it doesn’t work with your building’s system, ask within {{days}} days and get your money back.',
  },
  sheet: {
    title: 'Payment',
    pay: 'Pay {{price}}',
    renews: {
      month:
        'Renews each month at {{price}}, until you turn that off in the unit’s settings.',
      year: 'Renews each year at {{price}}, until you turn that off in the unit’s settings.',
    },
  },
  store: {
    label: 'The local store will',
    approve: 'Approve',
    refuse: 'Refuse',
    timeout: 'Time out',
  },
  troubles: {
    pending: {
      title: 'This unit has no plan yet',
      text: 'Choose one to get a number.',
      action: 'Choose a plan',
    },
    declined: {
      title: 'Your renewal was declined',
      text: 'Your buzzer keeps working until {{date}}.',
      action: 'Try the payment again',
    },
    past_due: {
      title: 'Your plan is past due',
      text: 'Visitors hear a busy signal until it is paid.',
      action: 'Try the payment again',
    },
    resumable: {
      title: 'Your plan is cancelled',
      text: 'Visitors hear a busy signal. You can resume at no charge until {{date}}.',
      action: 'Resume plan',
    },
    canceled: {
      title: 'Your plan has ended',
      text: 'Visitors hear a busy signal until you choose a new one.',
      action: 'Choose a plan',
    },
  },
};

export default plans;
