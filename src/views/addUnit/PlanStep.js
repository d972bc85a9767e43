import {useTranslation} from 'react-i18next';

import {isPaidUp, useBuyPlan, useUnusedPurchase} from '../../api/plans';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import UnitScreen from '../../components/UnitScreen';
import PlanChoice from './PlanChoice';
import StepDone from './StepDone';
import StepIntro from './StepIntro';
import {continueSetup} from './setupFlow';

const PlanStep = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const purchase = useBuyPlan(params.unitId);
  const unused = useUnusedPurchase().data;

  const pay = (planInterval) =>
    purchase.mutate(planInterval, {
      onSuccess: (unit) => continueSetup(navigation, unit),
    });

  const body = (unit) => {
    if (isPaidUp(unit)) {
      const text = t(`addUnit.plan.active.${unit.planInterval}`);
      return <StepDone step="plan" unit={unit} text={text} />;
    }
    if (!unused) {
      return <PlanChoice unit={unit} purchase={purchase} onPay={pay} />;
    }
    return (
      <Page
        footer={
          <Button
            edits
            label={t('addUnit.plan.useUnused')}
            busy={purchase.isPending}
            onPress={() => pay()}
          />
        }
      >
        <StepIntro step="plan" unit={unit} />
        <Notice
          tone="success"
          title={t('addUnit.plan.unusedTitle')}
          text={t('addUnit.plan.unusedText')}
        />
        <ErrorNotice error={purchase.error} />
      </Page>
    );
  };

  return (
    <UnitScreen title={t('addUnit.plan.title')} unitId={params.unitId}>
      {body}
    </UnitScreen>
  );
};

export default PlanStep;
