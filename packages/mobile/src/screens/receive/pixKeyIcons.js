export const PIX_KEY_ICONS = {
  taxId: 'id-card-outline',
  phone: 'phone-portrait-outline',
  email: 'mail-outline',
  random: 'shuffle-outline',
};
