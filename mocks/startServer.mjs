// Jest's global set-up: one real server for the run, at the app's address.
export default async () => {
  const {spawnServer} = await import('../__tests__/support/server.js');
  globalThis.buzzerServer = await spawnServer();
  process.env.BUZZER_SERVER_URL = globalThis.buzzerServer.url;
};
