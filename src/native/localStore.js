// How the local store answers the next purchase, so that refusals and
// time-outs can be tried from the app.
const storeAnswers = ['approve', 'refuse', 'timeout'];

let storeAnswer = 'approve';

const getStoreAnswer = () => storeAnswer;

const setStoreAnswer = (answer) => {
  storeAnswer = answer;
};

export {storeAnswers, getStoreAnswer, setStoreAnswer};
