import { useFormik, type FieldMetaProps, type FormikErrors } from 'formik';
import Joi from 'joi';
import { useAction, type Action } from './useAction';

export interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

interface FormOptions<Field extends string> {
  initialValues: Record<Field, string>;
  schemas: Record<Field, Joi.Schema>;
  /** Receives the values as the schemas normalized them. */
  onSubmit: (values: Record<Field, string>) => Promise<void> | void;
}

export interface Form<Field extends string> extends Pick<
  Action<never>,
  'hasSucceeded' | 'errorText' | 'errorReason'
> {
  getFieldProps: (field: Field) => FieldProps;
  /** Props for the submit Button. */
  submitProps: { onPress: () => void; disabled: boolean; busy: boolean };
  isDirty: boolean;
}

export function useForm<Field extends string>(options: FormOptions<Field>): Form<Field> {
  type Values = Record<Field, string>;
  const schema = Joi.object<Values>(options.schemas);
  const submission = useAction(async (values: Values) =>
    options.onSubmit(Joi.attempt(values, schema)),
  );

  function validate(values: Values): FormikErrors<Values> {
    const details = schema.validate(values, { abortEarly: false }).error?.details ?? [];
    const entries = details.map(({ path, message }) => [path[0], message]);
    return Object.fromEntries(entries) as FormikErrors<Values>;
  }

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    initialErrors: validate(options.initialValues),
    validate,
    onSubmit: submission.run,
  });
  const submit = (): void => void formik.submitForm();

  function getFieldProps(field: Field): FieldProps {
    const { value, error, touched } = formik.getFieldMeta(field) as FieldMetaProps<string>;
    return {
      value,
      error: touched || value !== '' ? error : undefined,
      onChangeText(text) {
        submission.clearError();
        void formik.setFieldTouched(field, true, false);
        void formik.setFieldValue(field, text);
      },
      onSubmitEditing: submit,
    };
  }

  return {
    getFieldProps,
    submitProps: { onPress: submit, disabled: !formik.isValid, busy: submission.isRunning },
    isDirty: formik.dirty,
    hasSucceeded: submission.hasSucceeded,
    errorText: submission.errorText,
    errorReason: submission.errorReason,
  };
}
