/** Sends nothing. Keeps the latest sign-in code of each address in memory. */
export function createFakeMailer({ onCode }) {
  const codesByEmail = new Map();
  let latestEmail;

  return {
    async sendMail({ to, text }) {
      const [code] = text.match(/\d[\d ]{4,}\d/);
      codesByEmail.set(to, code);
      latestEmail = to;
      onCode?.({ email: to, code });
    },

    getLatestCode(email = latestEmail) {
      return { email, code: codesByEmail.get(email) };
    },
  };
}
