const button = document.querySelector('[data-ceremony]');
const errorNotice = document.querySelector('[role="alert"]');
const passkeyFailedMessage = errorNotice.textContent;

const CEREMONIES = {
  sign_in: (options) =>
    navigator.credentials.get({ publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options) }),
  enrol: (options) =>
    navigator.credentials.create({ publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options) }),
};

async function postJson(path, body) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const responseBody = await response.json();
  if (!response.ok) {
    throw Object.assign(new Error(`request failed: code=${responseBody.code}`), {
      serverMessage: responseBody.message,
    });
  }
  return responseBody;
}

button.addEventListener('click', async () => {
  errorNotice.hidden = true;
  try {
    const { challengeId, options } = await postJson(`${window.location.pathname}/challenge`, {});
    const credential = await CEREMONIES[button.dataset.ceremony](options);
    await postJson(window.location.pathname, { challengeId, credential });
    window.location.assign('/backoffice');
  } catch (error) {
    errorNotice.textContent = error.serverMessage ?? passkeyFailedMessage;
    errorNotice.hidden = false;
  }
});
