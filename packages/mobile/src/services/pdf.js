import i18next from 'i18next';

import { getDeviceAdapters } from './deviceAdapters';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../constants/logo';
import { themes } from '../constants/theme';
import { formatCents } from '../utils/formatNumber';
import { escapeHtml } from '../utils/text';

/**
 * The content of a receipt, contract or policy. `ReceiptLayout` shows it and `sharePdf` prints it.
 *
 * @typedef {object} BankDocument
 * @property {string} title
 * @property {string} fileName Without the extension.
 * @property {number} [amountCents]
 * @property {string} [subtitle]
 * @property {{title?: string, rows?: {label: string, value: string}[], paragraphs?: string[]}[]} sections
 * @property {{label: string, value: string}} [reference] Such as the transaction ID.
 */

const { colors } = themes.light;

const STYLES = `
  @page { size: A4; margin: 18mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.text}; font: 14px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; padding: 18px 22px; border-radius: 14px; background: ${colors.black}; color: ${colors.white}; }
  header b { flex: 1; font-size: 24px; }
  header span { color: ${colors.accentLight}; font-size: 12px; }
  h1 { margin: 28px 0 0; font-size: 20px; }
  h2 { margin: 24px 0 4px; color: ${colors.accentText}; font-size: 11px; letter-spacing: 1.1px; text-transform: uppercase; break-after: avoid; }
  .amount { font-size: 36px; font-weight: 700; }
  .secondary { color: ${colors.textSecondary}; }
  .row { display: flex; justify-content: space-between; gap: 24px; padding: 9px 0; border-bottom: 1px solid ${colors.border}; break-inside: avoid; }
  .row .secondary { flex: none; }
  .row b { text-align: right; }
  footer { margin-top: 28px; padding: 14px 18px; border-radius: 12px; background: ${colors.surfaceRaised}; font-size: 12px; }`;

function renderElement(tagName, text, className = '') {
  return text ? `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>` : '';
}

function renderRow({ label, value }) {
  return `<div class="row">${renderElement('span', label, 'secondary')}${renderElement('b', value)}</div>`;
}

function renderSection({ title, rows = [], paragraphs = [] }) {
  return [
    renderElement('h2', title),
    ...rows.map(renderRow),
    ...paragraphs.map((text) => renderElement('p', text)),
  ].join('');
}

/** @param {BankDocument} document */
function renderDocumentHtml({ title, amountCents, subtitle, sections, reference }) {
  return `<!doctype html>
    <html lang="${i18next.language}">
    <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLES}</style></head>
    <body>
      <header>
        <svg width="36" height="36" viewBox="0 0 64 64">
          <path d="${LOGO_PATH}" fill="none" stroke="${colors.accentLight}" stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round"/>
        </svg>
        <b>Porteira</b>${renderElement('span', i18next.t('common.tagline'))}
      </header>
      ${renderElement('h1', title)}
      ${amountCents === undefined ? '' : renderElement('div', formatCents(amountCents), 'amount')}
      ${renderElement('div', subtitle, 'secondary')}
      ${sections.map(renderSection).join('')}
      ${reference ? renderElement('footer', `${reference.label}: ${reference.value}`) : ''}
    </body>
    </html>`;
}

/** @param {BankDocument} document */
export function sharePdf(document) {
  return getDeviceAdapters().sharing.sharePdf({
    html: renderDocumentHtml(document),
    fileName: `${document.fileName}.pdf`,
  });
}
