import {createSlice} from '@reduxjs/toolkit';

import {deviceLanguage} from '../native/deviceLanguage';

const language = createSlice({
  name: 'language',
  initialState: deviceLanguage,
  reducers: {languageChosen: (state, {payload}) => payload},
});

const {languageChosen} = language.actions;

export {language, languageChosen};
