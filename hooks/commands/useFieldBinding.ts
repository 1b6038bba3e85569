import {
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  useController,
  type UseControllerProps,
  type UseFormReturn,
} from 'react-hook-form';

interface FieldBinding<Value> {
  ref: RefCallBack;
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Returns the props that bind a picker to the field `name`. */
export function useFieldBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  { control }: UseFormReturn<Values, unknown, Output>,
  name: Name,
  rules?: UseControllerProps<Values, Name>['rules'],
): FieldBinding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name, rules });
  return { ref: field.ref, value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
