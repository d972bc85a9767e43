import AsyncStorage from '@react-native-async-storage/async-storage';

import {reportError} from '../native/crashReports';
import {draftsRestored} from './drafts';
import {languageChosen} from './language';
import store from './store';

const restoreActions = {language: languageChosen, drafts: draftsRestored};

const keepSliceSaved = async ([slice, restored]) => {
  const storageKey = `virtual-buzzer.${slice}`;
  try {
    const saved = await AsyncStorage.getItem(storageKey);
    if (saved) {
      store.dispatch(restored(JSON.parse(saved)));
    }
  } catch (error) {
    reportError(error);
  }

  let lastSaved = store.getState()[slice];
  store.subscribe(() => {
    const current = store.getState()[slice];
    if (current !== lastSaved) {
      lastSaved = current;
      AsyncStorage.setItem(storageKey, JSON.stringify(current)).catch(
        reportError,
      );
    }
  });
};

/** Loads the slices that outlive a restart, and saves each later change. */
const keepStateSaved = () =>
  Promise.all(Object.entries(restoreActions).map(keepSliceSaved));

export {keepStateSaved};
