import {isLoopback, type Settings} from '../settings';

const SMTP_WAIT_MS = 10_000;

export type CodeDelivery = (
  email: string,
  code: string,
  minutesLeft: number,
) => void | Promise<void>;

function letter(
  code: string,
  minutesLeft: number,
): {subject: string; text: string; html: string} {
  const minutes = (locale: string): string =>
    minutesLeft.toLocaleString(locale, {
      style: 'unit',
      unit: 'minute',
      unitDisplay: 'long',
    });
  const arabic = [
    'رمز الدخول إلى دفتر الدين:',
    `مدة صلاحية الرمز: ${minutes('ar-u-nu-arab')}. لا تشاركه مع أحد، وإن لم تطلبه فتجاهل هذه الرسالة.`,
  ];
  const english = [
    'Your Credit Book sign-in code:',
    `It is good for ${minutes('en')}. Share it with nobody. If you did not ask for it, ignore this message.`,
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

/** Whether the mail server refused the recipient for good, and not the sender or its right to relay. */
export function isAddressRefusal(error: unknown): boolean {
  const {command, responseCode, response} = error as Record<string, unknown>;
  return (
    command === 'RCPT TO' &&
    [501, 550, 551, 553].includes(Number(responseCode)) &&
    // RFC 3463: these statuses are about the sender and the server's policy.
    !/^\d+[ -]5\.(7\.|1\.[78]\b)/.test(String(response))
  );
}

/** Mails codes. Settings allow no SMTP on loopback only, where codes are printed. */
export function codeDelivery({mail}: Settings): CodeDelivery {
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
  return async (email, code, minutesLeft) => {
    const {createTransport} = await import('nodemailer');
    await createTransport(url.href).sendMail({
      from: mail.from,
      to: email,
      ...letter(code, minutesLeft),
    });
  };
}
