export const CHARGE_APPEARANCES = {
  open: { icon: 'qr-code-outline', color: 'accentText' },
  paid: { icon: 'checkmark', color: 'positive' },
  cancelled: { icon: 'close', color: 'textSecondary' },
};
