import {en} from './en.js';
import {fr} from './fr.js';

/** What the server itself writes to people: notifications, mail and the key page. */
const textIn = (language) => ({en, fr})[language];

export {textIn};
