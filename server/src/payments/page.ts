import type {Language, SandboxLook} from '@credit-book/core';
import type {FastifyReply} from 'fastify';

// The pages that show in the card form's place. They hold no text that a user wrote, so nothing is escaped.

export type Phrase = [arabic: string, english: string];

/** In both languages if the reader's is not known. */
export function worded([arabic, english]: Phrase, language?: Language): string {
  if (language) return language === 'ar' ? arabic : english;
  return `<span lang="ar" dir="rtl">${arabic}</span> <span lang="en">${english}</span>`;
}

const DARK = `color-scheme: dark; --ground: #121212; --card: #1e1e1e; --text: #ececec;
  --detail: #b0b0b0; --accent: #90caf9; --danger: #ff8a80; --wash: #3f1f1f`;

const STYLE = `
:root { color-scheme: light; --ground: #f5f5f5; --card: #fff; --text: #212121; --detail: #616161;
  --accent: #1565c0; --danger: #c62828; --wash: #ffebee }
:root.dark { ${DARK} }
@media (prefers-color-scheme: dark) { :root:not(.light) { ${DARK} } }
body { margin: 0; padding: 12px; background: var(--ground); color: var(--text); text-align: center;
  font: 1rem/1.45 system-ui, "Noto Sans Arabic", sans-serif; overflow-wrap: anywhere }
main, form { display: grid; gap: 12px }
main { box-sizing: border-box; max-width: 536px; margin: auto; padding: 16px; border-radius: 10px; background: var(--card) }
h1, p { margin: 0 }
h1 { font-size: 1.125rem }
p { color: var(--detail); font-size: .875rem }
span { display: block }
strong { font-size: min(1.75rem, 11vw) }
button { min-height: 48px; padding: 6px 12px; border: 0; border-radius: 10px; background: none; color: var(--accent);
  font: inherit; font-weight: 700; cursor: pointer }
button:active { opacity: .6 }
button[value=captured] { background: #1976d2; color: #fff }
button[value=failed] { background: var(--wash); color: var(--danger) }`;

const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'self'";

export function sendPage(
  reply: FastifyReply,
  title: Phrase,
  body = '',
  {language, theme}: SandboxLook = {},
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY).send(`<!doctype html>
<html lang="${language ?? 'en'}" dir="${language === 'ar' ? 'rtl' : 'ltr'}" class="${theme ?? ''}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${language ? worded(title, language) : title.join(' | ')}</title>
<style>${STYLE}</style>
<main><h1>${worded(title, language)}</h1>${body}</main>
</html>`);
}
