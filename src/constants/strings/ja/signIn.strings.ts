import type { CatalogWithoutSingular } from '../types';

export const signIn: CatalogWithoutSingular['signIn'] = {
  title: 'サインイン',
  existingAccount: 'アカウントをお持ちの方',
  emptyAccount: 'サインインしました。このアカウントにはまだ帳簿がありません。',
  heading: 'どの端末でも、夢の続きを',
  description: 'パスワードは不要です。初めての方はアカウントが作成されます。',
  email: 'メールアドレス',
  sendCode: 'コードを送信',
  or: 'または',
  continueWith: '{{provider}}で続ける',
  code: {
    heading: 'メールをご確認ください',
    description: '{{email}} にコードを送信しました。有効期限は{{minutes}}分です。',
    label: '6桁のコード',
    resend: 'コードを再送信',
    resendIn: '{{seconds}}秒後に再送信できます',
    resent: '新しいコードを送信しました。以前のコードは使えません。',
    changeEmail: '別のアドレスを使う',
  },
  errors: {
    invalidEmail: 'name@example.com の形式で入力してください。',
    codeIncomplete: '6桁すべて入力してください。',
    codeIncorrect: 'コードが正しくありません。確認してもう一度お試しください。',
    codeExpired: 'コードの期限が切れたか、試行回数を超えました。再送信してください。',
    rateLimited: '試行回数が多すぎます。しばらくしてからお試しください。',
    mailUnavailable: 'メールを送信できませんでした。少し待ってからお試しください。',
    unreachable: 'サーバーに接続できません。通信状況を確認してもう一度お試しください。',
    offline: 'オフラインです。サインインには接続が必要です。',
    tooManyAccounts: 'このブラウザにはこれ以上アカウントを保存できません。別のプロファイルをお使いください。',
    failed: 'サインインできませんでした。もう一度お試しください。',
  },
};
