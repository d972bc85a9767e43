import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import '../index';

AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});

// Browsers offer service workers only over HTTPS and on localhost. The app
// works without one, but then needs the network to start.
if (!__DEV__) {
  window.addEventListener('load', () =>
    navigator.serviceWorker
      ?.register(`${import.meta.env.BASE_URL}serviceWorker.js`)
      .catch(() => {}),
  );
}
