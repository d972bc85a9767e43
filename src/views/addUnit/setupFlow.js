import {nextSetupStep} from '../../../rules/setup';

const setupSteps = ['place', 'plan', 'number', 'email'];

/** Leaves the steps for Unit Home, so that Back leads to Units and not through them again. */
const finishSetup = (navigation, unitId) => {
  const {routes} = navigation.getState();
  const home = routes.find(({name}) => name === 'unit');
  navigation.reset({
    index: 1,
    routes: [routes[0], home ?? {name: 'unit', params: {unitId}}],
  });
};

/** Opens the step that the unit still needs, or else its home. */
const continueSetup = (navigation, unit) => {
  const step = nextSetupStep(unit);
  if (step) {
    navigation.navigate(`${step}Step`, {unitId: unit.id}, {pop: true});
  } else {
    finishSetup(navigation, unit.id);
  }
};

export {continueSetup, finishSetup, setupSteps};
