const APPEARANCES = {
  unknown: { icon: 'help-circle-outline', color: 'warning' },
  completed: { icon: 'checkmark', color: 'positive' },
  refused: { icon: 'close', color: 'negative' },
  not_executed: { icon: 'close', color: 'negative' },
};

export function describeAttempt(attempt) {
  const status = attempt.outcome?.status ?? 'unknown';
  return { status, ...APPEARANCES[status] };
}
