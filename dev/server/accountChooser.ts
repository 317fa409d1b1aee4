import { escapeHtml, renderPage } from './html';

/** The query parameter that holds the chosen address. */
export const ACCOUNT_PARAMETER = 'account';

const TEST_ACCOUNTS = ['alex@example.com', 'sam@example.com'];

/** Renders forms that repeat the authorization request with the chosen address added. */
export function renderAccountChooser(query: URLSearchParams): string {
  const hiddenInputs = [...query]
    .map(([name, value]) => `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`)
    .join('');
  const accountButtons = TEST_ACCOUNTS.map(
    (email) => `<button name="${ACCOUNT_PARAMETER}" value="${email}">${email}</button>`
  ).join('');

  return renderPage(
    'Choose a test account',
    `<form>${hiddenInputs}${accountButtons}</form>
     <form>
       ${hiddenInputs}
       <label>Another e-mail address <input name="${ACCOUNT_PARAMETER}" type="email" required></label>
       <button>Continue</button>
     </form>`
  );
}
