import { useEffect } from 'react';

import { useAction } from './useAction';

/**
 * Submits a react-hook-form form. The server's field errors appear under the form's fields of the
 * same name; `error` holds any other failure, until the customer edits the form.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => Promise<unknown>} submitValues
 */
export function useFormAction(form, submitValues) {
  const action = useAction(submitValues, { onError: showFieldErrors });
  const { setError } = action;
  const { subscribe } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ type }) => type === 'change' && setError(null) }),
    [subscribe, setError],
  );

  function showFieldErrors(error) {
    const fieldErrors = Object.entries(error.fields ?? {}).filter(([name]) => form.getValues(name) !== undefined);
    for (const [name, message] of fieldErrors) {
      form.setError(name, { type: error.code, message }, { shouldFocus: true });
    }
    if (fieldErrors.length > 0) {
      setError(null);
    }
  }

  return { ...action, run: () => form.handleSubmit((values) => action.run(values))() };
}
