import escapeHtml from 'escape-html';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f3f4f6; color: #111827; font: 16px/1.45 system-ui, sans-serif; }
  header { padding: 16px; background: #dc2626; color: #fff; font-size: 22px; font-weight: 700; text-align: center; }
  main { width: min(100% - 32px, 480px); margin: 24px auto; padding: 24px; overflow-wrap: anywhere; }
  main { border: 1px solid #e5e7eb; border-radius: 12px; background: #fff; }
  h1 { margin: 0; font-size: 22px; }
  ul { padding-left: 20px; }
  p, li { margin: 8px 0; color: #5b6472; }
  label { display: block; margin-top: 16px; font-weight: 500; }
  input, button { width: 100%; min-height: 52px; padding: 0 12px; border-radius: 10px; font: inherit; }
  input { margin-top: 4px; border: 1px solid #c4cad3; }
  button { margin-top: 20px; border: 0; background: #dc2626; color: #fff; font-weight: 700; }
  a, [role='alert'] { color: #b91c1c; }`;

const SUBSCRIPTION_NOTICE = `Deleting an account doesn’t cancel its subscription. Cancel it in the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.`;

/** Sets a referrer policy, because with helmet's "no-referrer" a browser posts the forms with `Origin: null`. */
function renderPage(title, content) {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="referrer" content="same-origin">
        <title>${title} · Hoistbook</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <header>Hoistbook</header>
        <main><h1>${title}</h1>${content}</main>
      </body>
    </html>`;
}

function renderError(message) {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : '';
}

export function renderEmailStep({ email = '', errorMessage } = {}) {
  return renderPage(
    'Delete your account',
    `<ul>
      <li>If you own a shop, it is deleted with all its customers, vehicles, orders, documents, photos and videos.</li>
      <li>If you work in someone else’s shop, you leave its team. Your notes stay, signed “Former member”.</li>
      <li>${SUBSCRIPTION_NOTICE}</li>
    </ul>
    <form method="post" action="/delete-account">
      <label>Email <input name="email" type="email" autocomplete="email" value="${escapeHtml(email)}" required></label>
      ${renderError(errorMessage)}
      <button>Email me a code</button>
    </form>`,
  );
}

export function renderCodeStep({ email = '', code = '', confirmation = '', errorMessage }) {
  return renderPage(
    'Check your email',
    `<p>We sent a code to ${escapeHtml(email)}. Deleting your account can’t be undone.</p>
    <form method="post" action="/delete-account/confirm">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label>Code
        <input name="code" value="${escapeHtml(code)}" inputmode="numeric" autocomplete="one-time-code" required>
      </label>
      <label>Type DELETE
        <input name="confirmation" value="${escapeHtml(confirmation)}" autocomplete="off" required>
      </label>
      ${renderError(errorMessage)}
      <button>Delete account</button>
    </form>
    <p><a href="/delete-account">Get a new code</a></p>`,
  );
}

export function renderResultStep({ email, hadAccount }) {
  return hadAccount
    ? renderPage('Your account was deleted', `<p>${SUBSCRIPTION_NOTICE}</p>`)
    : renderPage('There was nothing to delete', `<p>No Hoistbook account uses ${escapeHtml(email)}.</p>`);
}
