import { setAnnotation } from '../../services/api/cashBook';
import { invalidateQueries, setQueryData } from '../../stores/queryCacheStore';

export function getAnnotationKey(transactionId) {
  return `transactions/${transactionId}/annotation`;
}

/** Saves an annotation, or removes it when `annotation` is undefined, and shows the result at once. */
export async function saveAnnotation(transactionId, annotation) {
  const detail = await setAnnotation(transactionId, annotation);
  invalidateQueries();
  setQueryData(getAnnotationKey(transactionId), detail);
}
