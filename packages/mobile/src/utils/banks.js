import { getBanks } from '@brazilian-utils/brazilian-utils/get-banks';

/** The server's `payment.OwnBankCode`. */
export const OWN_BANK = { code: '999', name: 'Porteira' };

// Listed first, under the names that customers know rather than the legal ones.
const COMMON_BANKS = [
  OWN_BANK,
  { code: '001', name: 'Banco do Brasil' },
  { code: '748', name: 'Sicredi' },
  { code: '756', name: 'Sicoob' },
  { code: '237', name: 'Bradesco' },
  { code: '104', name: 'Caixa Econômica Federal' },
  { code: '341', name: 'Itaú Unibanco' },
  { code: '033', name: 'Santander' },
  { code: '133', name: 'Cresol' },
  { code: '041', name: 'Banrisul' },
  { code: '260', name: 'Nubank (Nu Pagamentos)' },
];

/** @returns {{code: string, name: string}[]} Every institution that can receive a wire. */
export function listBanks() {
  const otherBanks = getBanks().filter((bank) => !COMMON_BANKS.some(({ code }) => code === bank.code));
  return [...COMMON_BANKS, ...otherBanks];
}

export function formatBank({ code, name }) {
  return `${code} · ${name}`;
}
