import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { getProfile } from '../../services/api/profile';
import { setQueryData } from '../../stores/queryCacheStore';
import { showToast } from '../../stores/toastStore';

const QUERY_KEY = 'profile';

/** One response serves every Profile screen, so they all open offline. */
export function useProfileQuery() {
  return useCachedQuery(QUERY_KEY, getProfile);
}

/** A `useConfirmedMutation` that caches the changed profile and shows `successMessage`. */
export function useProfileChange({ successMessage, onSuccess, ...mutationOptions }) {
  return useConfirmedMutation({
    ...mutationOptions,
    onSuccess(profile) {
      setQueryData(QUERY_KEY, profile);
      showToast(successMessage);
      onSuccess();
    },
  });
}

/** A `useProfileChange` that validates `form` first, and shows the server's field errors in it. */
export function useProfileFormChange(form, changeOptions) {
  const mutation = useProfileChange({
    ...changeOptions,
    onRefusal: ({ fields }) => Object.entries(fields).forEach(([name, message]) => form.setError(name, { message })),
  });
  const hasFieldErrors = Object.keys(mutation.error?.fields ?? {}).length > 0;

  return {
    ...mutation,
    error: hasFieldErrors ? null : mutation.error,
    confirm: form.handleSubmit(() => mutation.confirm()),
    // A retry repeats the first request, so the form must keep showing its values.
    isEditable: !mutation.isSubmitting && !mutation.isOutcomeUnknown,
  };
}
