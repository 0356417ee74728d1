function buildSignInEmail(code, lifetimeMinutes) {
  return {
    subject: `${code} is your Hoistbook code`,
    paragraphs: [
      `Your Hoistbook code is ${code}.`,
      `It works once, for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this email.`,
    ],
  };
}

function buildDeletionEmail(code, lifetimeMinutes) {
  return {
    subject: `${code} is the code to delete your Hoistbook account`,
    paragraphs: [
      `The code ${code} deletes your Hoistbook account, and every shop that you own. That can’t be undone.`,
      `Enter it on the Delete account page within ${lifetimeMinutes} minutes. Don’t give it to anyone.`,
      'If you did not ask for it, ignore this email, and nothing will be deleted.',
    ],
  };
}

const BUILDERS_BY_PURPOSE = { sign_in: buildSignInEmail, delete_account: buildDeletionEmail };

/** Returns `{ subject, text }`. A long `code` is written in groups of 4 digits. */
export function buildCodeEmail({ purpose, code, lifetimeMinutes }) {
  const groupedCode = code.replace(/\d{4}(?=\d{4})/g, '$& ');
  const { subject, paragraphs } = BUILDERS_BY_PURPOSE[purpose](groupedCode, lifetimeMinutes);
  return { subject, text: paragraphs.join('\n\n') };
}
