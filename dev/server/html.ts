const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1.25rem; }
  article { border-top: 1px solid GrayText; }
  article p { white-space: pre-wrap; }
  input, button { display: block; box-sizing: border-box; width: 100%; margin: 0.5rem 0; padding: 0.75rem; font: inherit; }
`;

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <link rel="icon" href="data:,">
      <title>${escapeHtml(title)}</title>
      <style>${PAGE_STYLE}</style>
      <main><h1>${escapeHtml(title)}</h1>${bodyHtml}</main>
    </html>`;
}
