import { authenticateAsync } from 'expo-local-authentication';

const CANCELLATIONS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const localAuthentication = {
  /**
   * Asks for the fingerprint, face or screen lock.
   * @returns {Promise<'verified' | 'cancelled' | 'failed'>}
   */
  async verifyUser(promptMessage) {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) {
      return 'verified';
    }
    return CANCELLATIONS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
