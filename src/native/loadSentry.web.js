// Its own chunk, which a server without a DSN never makes anyone download.
const loadSentry = async () => {
  const {init, captureException, addBreadcrumb} =
    await import('@sentry/browser');
  return {
    Sentry: {init, captureException, addBreadcrumb},
    platformOptions: {
      integrations: (all) => all.filter(({name}) => name !== 'BrowserSession'),
    },
  };
};

export {loadSentry};
