import type { Language } from '@/core/languages';

type CodeMailTemplate = (code: string, minutes: number) => { subject: string; paragraphs: string[] };

export const CODE_MAIL_TEMPLATES: Record<Language, CodeMailTemplate> = {
  en: (code, minutes) => ({
    subject: 'Your Dreamward sign-in code',
    paragraphs: [
      `Your sign-in code is ${code}`,
      `Enter it in Dreamward within ${minutes} minutes. It works once. Don't share it with anyone.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ],
  }),
  es: (code, minutes) => ({
    subject: 'Tu código de acceso a Dreamward',
    paragraphs: [
      `Tu código de acceso es ${code}`,
      `Introdúcelo en Dreamward en los próximos ${minutes} minutos. Solo sirve una vez. No lo compartas con nadie.`,
      'Si no has pedido ningún código, puedes ignorar este correo.',
    ],
  }),
  de: (code, minutes) => ({
    subject: 'Dein Anmeldecode für Dreamward',
    paragraphs: [
      `Dein Anmeldecode lautet ${code}`,
      `Gib ihn innerhalb von ${minutes} Minuten in Dreamward ein. Er gilt nur einmal. Teile ihn mit niemandem.`,
      'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
    ],
  }),
  fr: (code, minutes) => ({
    subject: 'Votre code de connexion Dreamward',
    paragraphs: [
      `Votre code de connexion est ${code}`,
      `Saisissez-le dans Dreamward sous ${minutes} minutes. Il ne sert qu’une fois. Ne le communiquez à personne.`,
      'Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.',
    ],
  }),
  ja: (code, minutes) => ({
    subject: 'Dreamward のサインインコード',
    paragraphs: [
      `サインインコードは ${code} です。`,
      `${minutes}分以内に Dreamward に入力してください。コードは1回のみ有効です。誰にも教えないでください。`,
      'お心当たりがない場合は、このメールを無視してください。',
    ],
  }),
  zh: (code, minutes) => ({
    subject: '你的 Dreamward 登录验证码',
    paragraphs: [
      `你的登录验证码是 ${code}`,
      `请在 ${minutes} 分钟内在 Dreamward 中输入。验证码仅可使用一次，请勿告诉他人。`,
      '如果你没有申请验证码，请忽略此邮件。',
    ],
  }),
};
