import type { ReceivedMail } from '@toeboard/api/testing';
import escapeHtml from 'escape-html';
import { DEMO_LOGINS, type DemoLogin } from './demo/logins';

const VISIBLE_MAIL_COUNT = 30;

const STYLE_SHEET = `
  :root { color-scheme: dark light; --muted: light-dark(#5C5C63, #A0A0A6); --accent: light-dark(#755800, #FFC800) }
  body { max-width: 640px; margin: 0 auto; padding: 32px 16px; font: 16px/1.5 system-ui, sans-serif;
    background: light-dark(#F7F7F5, #0B0B0C); color: light-dark(#111113, #F2F2F0) }
  h1 { margin: 0; padding-bottom: 8px; border-bottom: 4px solid #FFC800 }
  h2 { margin: 32px 0 12px; font-size: 18px }
  p, small { color: var(--muted) }
  a { color: var(--accent) }
  .card { display: grid; box-sizing: border-box; width: 100%; margin-bottom: 8px; padding: 12px 16px;
    border: 1px solid light-dark(#E0E0DC, #2A2A2E); border-radius: 12px; background: light-dark(#FFF, #141416);
    color: inherit; font: inherit; text-align: left; text-decoration: none; cursor: pointer }
  .card:hover { border-color: var(--accent) }`;

function renderLogin({ email, roleLabel, description }: DemoLogin): string {
  return `<button class="card" name="email" value="${email}">
    <strong>${roleLabel}</strong><small>${description}</small></button>`;
}

function renderMail({ to, subject }: ReceivedMail, index: number): string {
  return `<a class="card" href="/mails/${index}">
    <strong>${escapeHtml(subject)}</strong><small>${escapeHtml(to)}</small></a>`;
}

export function renderStartPage(appUrl: string, mails: ReceivedMail[]): string {
  const mailCards = mails.map(renderMail).slice(-VISIBLE_MAIL_COUNT).reverse();
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>Toeboard demo</title>
<style>${STYLE_SHEET}</style>
<h1>Toeboard demo</h1>
<p>Pick a role to get a sign-in e-mail and follow its link, or <a href="${appUrl}">open the app</a>
and sign in with any address to start an empty organization.</p>
<h2>Sign in as</h2>
<form method="post" action="/sign-in">${Object.values(DEMO_LOGINS).map(renderLogin).join('')}</form>
<h2>Inbox <small>(<a href="/">refresh</a>)</small></h2>
${mailCards.join('') || '<p>E-mail that the server sends appears here.</p>'}
</html>`;
}
