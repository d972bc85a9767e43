export default () => globalThis.buzzerServer.stop();
