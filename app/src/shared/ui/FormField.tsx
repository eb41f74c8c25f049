import { useController, type Control, type FieldPath, type FieldValues, type UseFormSetError } from 'react-hook-form';
import { ApiError } from '../api/api-error';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  const { control, name, error, onChangeText, ...rest } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...rest}
    />
  );
}

/** Puts the server's objections beside the named fields. False if it had none to them, so show the error elsewhere. */
export function showProblems<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fields: FieldPath<Values>[],
): boolean {
  const problems = error instanceof ApiError ? error.problems : {};
  const faulty = fields.filter((field) => field in problems);
  faulty.forEach((field, index) => setError(field, { message: problems[field] }, { shouldFocus: index === 0 }));
  return faulty.length > 0;
}
