import {toArabicDigits} from '@credit-book/core';
import {isLoopback, type Settings} from '../settings';
import {CODE_MINUTES, type CodePost} from './codes';

const SMTP_WAIT_MS = 10_000;

function letter(code: string): {subject: string; text: string; html: string} {
  const arabic = [
    'رمز الدخول إلى دفتر الدين:',
    `يصلح الرمز لمدة ${toArabicDigits(String(CODE_MINUTES))} دقائق. لا تشاركه مع أحد، وإن لم تطلبه فتجاهل هذه الرسالة.`,
  ];
  const english = [
    'Your Credit Book sign-in code:',
    `It is good for ${CODE_MINUTES} minutes. Share it with nobody. If you did not ask for it, ignore this message.`,
  ];
  const part = (lang: string, dir: string, [lead, rest]: string[]): string =>
    `<div lang="${lang}" dir="${dir}"><p>${lead}</p><p style="font-size:28px;font-weight:bold">${code}</p><p>${rest}</p></div>`;
  return {
    subject: 'رمز الدخول · Your sign-in code',
    text: [arabic, english]
      .map(lines => lines.join(`\n${code}\n`))
      .join('\n\n'),
    html: `${part('ar', 'rtl', arabic)}<hr>${part('en', 'ltr', english)}`,
  };
}

/** Mails codes. Settings allow no SMTP on loopback only, where codes are printed. */
export function codeDelivery({mail}: Settings): CodePost['deliverCode'] {
  if (!mail) {
    return (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  }
  // Nodemailer takes its options from the address, where the operator's own come first.
  const url = new URL(mail.smtpUrl);
  const defaults = {
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: SMTP_WAIT_MS,
    greetingTimeout: SMTP_WAIT_MS,
    socketTimeout: SMTP_WAIT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return async (email, code) => {
    const {createTransport} = await import('nodemailer');
    await createTransport(url.href).sendMail({
      from: mail.from,
      to: email,
      ...letter(code),
    });
  };
}
