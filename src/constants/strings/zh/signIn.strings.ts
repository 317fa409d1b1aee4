import type { CatalogWithoutSingular } from '../types';

export const signIn: CatalogWithoutSingular['signIn'] = {
  title: '登录',
  existingAccount: '我已有账户',
  emptyAccount: '已登录。此账户还没有账本。',
  heading: '你的梦想，随处同步',
  description: '无需密码。首次登录时会自动创建账户。',
  email: '邮箱地址',
  sendCode: '发送验证码',
  or: '或',
  continueWith: '使用 {{provider}} 继续',
  code: {
    heading: '请查收邮件',
    description: '验证码已发送至 {{email}}，{{minutes}} 分钟内有效。',
    label: '6 位验证码',
    resend: '重新发送验证码',
    resendIn: '{{seconds}} 秒后可重新发送',
    resent: '新验证码已发送，之前的验证码已失效。',
    changeEmail: '更换邮箱',
  },
  errors: {
    invalidEmail: '请输入类似 name@example.com 的地址。',
    codeIncomplete: '请输入完整的 6 位数字。',
    codeIncorrect: '验证码不正确，请检查后重试。',
    codeExpired: '验证码已过期或尝试次数过多，请重新发送。',
    rateLimited: '尝试次数过多，请稍后再试。',
    mailUnavailable: '邮件发送失败，请稍后重试。',
    unreachable: '无法连接服务器，请检查网络后重试。',
    offline: '你已离线，登录需要网络连接。',
    tooManyAccounts: '此浏览器无法再保存其他账户的数据，请使用其他浏览器配置。',
    failed: '登录失败，请重试。',
  },
};
