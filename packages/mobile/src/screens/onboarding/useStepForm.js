import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Returns the form of one step. It validates only that step's fields, and copies every edit to the flow. */
export function useStepForm({ values, setValues }) {
  const form = useForm({ defaultValues: values });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (state) => setValues({ ...state.values }) }),
    [subscribe, setValues],
  );
  return form;
}
