import { parseAmount } from './parseNumber';

const MAX_DIGIT_COUNT = 12;

function isOneKeystrokeApart(firstText, secondText) {
  const [shorter, longer] = firstText.length < secondText.length ? [firstText, secondText] : [secondText, firstText];
  return [...longer].some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);
}

/**
 * Interprets a change in an amount field. Typed digits fill it from the right, so 1, 2, 3 is
 * R$1.23. Anything else was pasted and is free text, so 1500 is R$1,500.00.
 *
 * @param {string} text The input's new text.
 * @param {string} displayedText What the field was showing.
 * @param {string} previousText The text after the previous keystroke, which a slow phone may not have reformatted yet.
 * @returns {{amountCents: number, wasTyped?: boolean} | {error: string}}
 */
export function readAmountChange(text, displayedText, previousText) {
  if (text === '' || isOneKeystrokeApart(text, displayedText) || isOneKeystrokeApart(text, previousText)) {
    const digits = text.replace(/\D/g, '');
    return digits.length > MAX_DIGIT_COUNT ? { error: 'too_large' } : { amountCents: Number(digits), wasTyped: true };
  }
  const wasAppended = text !== displayedText && text.startsWith(displayedText);
  return parseAmount(wasAppended ? text.slice(displayedText.length) : text);
}
