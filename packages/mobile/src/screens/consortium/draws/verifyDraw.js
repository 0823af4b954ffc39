import { getDeviceAdapters } from '../../../services/deviceAdapters';

/**
 * Recomputes a draw on the phone, so that the member need not trust the server.
 * @param {import('../../../services/api/schema').DrawResult} draw
 * @returns {Promise<boolean>} Whether the seed produces both the commitment and the lottery order.
 */
export async function verifyDraw({ seed, commitment, lotteryOrder }) {
  const { hashSha256 } = getDeviceAdapters().crypto;
  const digests = await Promise.all(lotteryOrder.map((quotaNumber) => hashSha256(`${seed}:${quotaNumber}`)));
  const isAscending = digests.every((digest, index) => index === 0 || digests[index - 1] < digest);
  return isAscending && (await hashSha256(seed)) === commitment;
}

/** Returns shell commands that print the commitment and then the lottery order. */
export function buildVerificationCommand({ seed, lotteryOrder }) {
  const quotaNumbers = [...lotteryOrder].sort((first, second) => first - second).join(' ');
  return [
    `printf %s ${seed} | sha256sum`,
    `for n in ${quotaNumbers}; do echo "$(printf %s ${seed}:$n | sha256sum) $n"; done | LC_ALL=C sort`,
  ].join('\n');
}
