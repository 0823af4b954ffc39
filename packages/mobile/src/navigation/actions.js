import { setQueryData } from '../stores/queryCacheStore';

/** Ends a flow on one screen above the tabs, so that Back cannot return to its review. */
export function finishFlow(navigation, routeName, params) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [tabsRoute, { name: routeName, params }] });
}

/** Opens a transaction's receipt with no request. */
export function openReceipt(navigation, transaction) {
  navigation.navigate('Receipt', cacheTransaction(transaction));
}

/** Ends a payment flow on the new transaction's receipt. */
export function finishWithReceipt(navigation, transaction) {
  finishFlow(navigation, 'Receipt', cacheTransaction(transaction));
}

function cacheTransaction(transaction) {
  setQueryData(`transactions/${transaction.id}`, transaction);
  return { transactionId: transaction.id };
}
