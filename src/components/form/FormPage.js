import {useTranslation} from 'react-i18next';

import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Page from '../Page';
import FormScope from './FormScope';
import LeaveWarning from './LeaveWarning';

/** The page of a `useServerForm` form: its fields, then its failure and its button. */
const FormPage = ({
  form,
  submitLabel,
  submitKind,
  submitDisabled,
  warnOnLeave = true,
  children,
}) => {
  const {t} = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={form.failure} onRetry={form.submit} />
      <Button
        edits
        kind={submitKind}
        label={submitLabel ?? t('common.save')}
        disabled={submitDisabled}
        busy={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );

  return (
    <FormScope form={form}>
      <Page footer={footer}>{children}</Page>
      {warnOnLeave && <LeaveWarning />}
    </FormScope>
  );
};

export default FormPage;
