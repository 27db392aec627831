import escapeHtml from 'escape-html';
import type { Mail } from './mail-gateway';

const SIGNATURE = 'Toeboard · Know who is cleared to work.';

// Mail clients ignore style sheets, so the light theme's values are inlined.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F7F7F5;color:#111113;font:16px/1.5 Inter,Helvetica,Arial,sans-serif',
  card: 'max-width:520px;margin:0 auto;background:#FFFFFF;border:1px solid #E0E0DC;border-radius:12px;overflow:hidden',
  brand:
    'padding:16px 24px;background:#0B0B0C;border-bottom:4px solid #FFC800;color:#F2F2F0;font-size:18px;font-weight:700',
  content: 'padding:24px;overflow-wrap:anywhere',
  heading: 'margin:0 0 16px;font-size:22px;line-height:1.3',
  code: 'margin:16px 0;padding:16px;background:#EEEEEB;border-radius:12px;text-align:center;font:700 32px Menlo,Consolas,monospace;letter-spacing:6px',
  list: 'margin:16px 0;padding-left:20px',
  listItem: 'margin-bottom:8px',
  button:
    'display:inline-block;padding:14px 24px;background:#FFC800;border-radius:12px;color:#0B0B0C;font-weight:600;text-decoration:none',
  footnote: 'margin:16px 0 0;color:#5C5C63;font-size:14px',
};

export function renderText(mail: Mail): string {
  const blocks = [
    mail.heading,
    ...mail.paragraphs,
    mail.code,
    mail.listItems?.map((item) => `- ${item}`).join('\n'),
    mail.action && `${mail.action.label}: ${mail.action.url}`,
    mail.footnote,
    SIGNATURE,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

function renderElement(tag: string, text: string | undefined, style: string = ''): string {
  return text ? `<${tag} style="${style}">${escapeHtml(text)}</${tag}>` : '';
}

export function renderHtml(mail: Mail): string {
  const { action, listItems } = mail;
  const blocks = [
    renderElement('h1', mail.heading, STYLES.heading),
    ...mail.paragraphs.map((paragraph) => renderElement('p', paragraph)),
    renderElement('p', mail.code, STYLES.code),
    listItems &&
      `<ul style="${STYLES.list}">${listItems.map((item) => renderElement('li', item, STYLES.listItem)).join('')}</ul>`,
    action &&
      `<p><a href="${escapeHtml(action.url)}" style="${STYLES.button}">${escapeHtml(action.label)}</a></p>`,
    renderElement('p', mail.footnote, STYLES.footnote),
    renderElement('p', SIGNATURE, STYLES.footnote),
  ];
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<div style="${STYLES.brand}">Toeboard</div>
<div style="${STYLES.content}">${blocks.filter(Boolean).join('\n')}</div>
</div>
</body>
</html>`;
}
