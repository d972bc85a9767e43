// babel.config.js writes the setting in here when the app is bundled.
const serverAddress = (
  process.env.BUZZER_SERVER_URL || 'http://127.0.0.1:8080'
).replace(/\/+$/, '');

export {serverAddress};
