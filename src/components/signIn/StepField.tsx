import type { SignInForm } from '../../hooks/useSignInForm';
import { Field, type FieldProps } from '../Field';

interface Props extends FieldProps {
  form: SignInForm;
  /** Leaves the focus and the error to the form's main field. */
  isSecondary?: boolean;
}

export function StepField({ form, isSecondary, ...field }: Props) {
  return (
    <Field
      error={isSecondary ? undefined : form.error}
      autoFocus={!isSecondary}
      readOnly={form.isBusy}
      enterKeyHint="go"
      submitBehavior="submit"
      onSubmitEditing={form.submit}
      {...field}
    />
  );
}
