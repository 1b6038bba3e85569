import { html, raw } from 'hono/html';

import { serializeMoney } from '@/functions/src/services/paypal/money';
import type { PayPalAmount } from '@/functions/src/services/paypal/types';

/** Markup from the `html` tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

const STYLESHEET = `
  :root { color-scheme: light dark; --accent: light-dark(#14418f, #9dbcf7); --line: light-dark(#d5d9e0, #3a3f48); }
  body { font: 16px/1.45 system-ui, sans-serif; max-width: 30rem; margin: 0 auto; padding: 20px; overflow-wrap: anywhere; }
  header { padding: 10px 14px; border-radius: 8px; font-size: 14px; background: light-dark(#fff3cf, #453a14); }
  h1 { font-size: 28px; margin: 28px 0 4px; }
  h2 { font-size: 18px; margin: 28px 0 4px; }
  ul { list-style: none; margin: 0; padding: 0; }
  li { padding: 12px 0; border-top: 1px solid var(--line); }
  small { display: block; }
  a { color: var(--accent); }
  form { display: flex; flex-wrap: wrap; gap: 10px; margin-top: 10px; }
  form.stacked { flex-direction: column; margin: 28px 0; }
  button { min-height: 48px; padding: 0 18px; border: 1px solid var(--accent); border-radius: 24px;
    font: inherit; font-weight: 600; color: var(--accent); background: none; cursor: pointer; }
  button.primary { color: Canvas; background: var(--accent); }
  button:active { opacity: 0.7; }
`;

export function formatPageAmount(money: PayPalAmount): string {
  return `${serializeMoney(money).value} ${money.currency}`;
}

export function renderPage(heading: string, content: Markup | Markup[]): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>PayPal stand-in</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        <header><strong>PayPal stand-in.</strong> This is not PayPal, and no real money moves.</header>
        <main>
          <h1>${heading}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
