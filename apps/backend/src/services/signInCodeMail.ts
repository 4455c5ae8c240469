import type { Mail } from './mailer.js';

const FONT_FAMILY = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const IGNORE_NOTE = 'If you didn’t ask for it, you can ignore this e-mail. Never share the code.';

/** Uses tables and inline styles, which is what mail clients render alike. */
function renderHtml(code: string, instruction: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your Moonlap code</title>
</head>
<body style="margin: 0; padding: 32px 16px; background: #F5F6FB">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0"
    style="width: 100%; max-width: 440px; font-family: ${FONT_FAMILY}; text-align: center">
    <tr>
      <td style="padding: 22px; border-radius: 20px 20px 0 0; background: #4339C1; color: #FFFFFF; font-size: 22px; font-weight: 700">Moonlap</td>
    </tr>
    <tr>
      <td style="padding: 32px 24px; border-radius: 0 0 20px 20px; background: #FFFFFF; color: #16172B">
        <h1 style="margin: 0; font-size: 20px">Your sign-in code</h1>
        <p style="margin: 20px 0; padding: 16px 0 16px 8px; border-radius: 14px; background: #ECEBFF; color: #4339C1; font-size: 36px; font-weight: 700; letter-spacing: 8px">${code}</p>
        <p style="margin: 0; font-size: 16px; line-height: 24px">${instruction}</p>
      </td>
    </tr>
    <tr>
      <td style="padding: 20px 24px; color: #626683; font-size: 13px; line-height: 20px">${IGNORE_NOTE}</td>
    </tr>
  </table>
</body>
</html>`;
}

export function buildSignInCodeMail(to: string, code: string, lifetimeMinutes: number): Mail {
  const instruction = `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`;
  return {
    to,
    subject: `${code} is your Moonlap code`,
    text: `Your Moonlap sign-in code is ${code}\n\n${instruction}\n\n${IGNORE_NOTE}\n`,
    html: renderHtml(code, instruction),
  };
}
