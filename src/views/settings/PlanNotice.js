import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useResumePlan} from '../../api/plans';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import useDates from '../../hooks/useDates';
import {planStateOf} from '../units/UnitStatus';

/** Says what is wrong with a unit's plan, if anything, with the one button that repairs it. */
const PlanNotice = ({unit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dates = useDates(unit.timeZone);
  const resume = useResumePlan(unit.id);
  const state = planStateOf(unit);
  if (state === 'active') {
    return null;
  }

  const trouble = state === 'canceled' && unit.resumable ? 'resumable' : state;
  const needsNewPlan = trouble === 'pending' || trouble === 'canceled';
  const deadline = unit.graceUntil ?? unit.paidUntil;

  return (
    <>
      <Notice
        tone="warning"
        title={t(`plans.troubles.${trouble}.title`)}
        text={t(`plans.troubles.${trouble}.text`, {
          date: deadline && dates.date(deadline),
        })}
        action={{
          edits: true,
          label: t(`plans.troubles.${trouble}.action`),
          busy: resume.isPending,
          onPress: () =>
            needsNewPlan
              ? navigation.navigate('planStep', {unitId: unit.id})
              : resume.mutate(),
        }}
      />
      <ErrorNotice error={resume.error} />
    </>
  );
};

export default PlanNotice;
