import {createContext} from 'react';
import {FormProvider} from 'react-hook-form';

const SubmitContext = createContext(null);

/** Gives the fields inside it their `useServerForm` form. */
const FormScope = ({form, children}) => (
  <FormProvider {...form}>
    <SubmitContext value={form.submit}>{children}</SubmitContext>
  </FormProvider>
);

export {SubmitContext};
export default FormScope;
