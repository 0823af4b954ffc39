import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';

/** The button of a `useAction` or `useFormAction` that calls the server, with its failure above it. */
export function SubmitAction({ action, ...buttonProps }) {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button requiresConnection isLoading={action.isRunning} onPress={action.run} {...buttonProps} />
    </>
  );
}
