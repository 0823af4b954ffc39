let hasUserClicked = false;
window.addEventListener('click', () => (hasUserClicked = true), { capture: true });

/** A click replaces the fingerprint, so the lock screen stays until its button is pressed. */
export const fakeLocalAuthentication = {
  verifyUser: async () => (hasUserClicked ? 'verified' : 'cancelled'),
};
