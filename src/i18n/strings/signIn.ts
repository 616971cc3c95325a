import { defineStrings } from '@/i18n/defineStrings';

export const signIn = defineStrings({
  'pt-BR': {
    // The word joiner keeps a line from breaking at the hyphen.
    emailTitle: 'Qual é o seu e-\u2060mail?',
    emailMessage:
      'Você entra com um código, sem senha. Na primeira vez, sua conta é criada na hora.',
    emailLabel: 'E-mail',
    emailPlaceholder: 'voce@example.com',
    emailInvalid: 'Digite um e-mail completo, como voce@example.com.',
    sendCode: 'Enviar código',
    privacy: 'Sem anúncios. Seus dados não são vendidos nem compartilhados.',
    codeTitle: 'Digite o código',
    codeMessage: 'Enviamos um código de 6 dígitos para <email/>. Ele vale por 10 minutos.',
    codeLabel: 'Código de 6 dígitos',
    codeIncomplete: 'Digite os 6 dígitos do código.',
    submit: 'Entrar',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código em {{time}}',
    resent: 'Enviamos um novo código.',
    spamHint: 'Não chegou? Veja a caixa de spam.',
  },
  en: {
    emailTitle: 'What is your e-mail?',
    emailMessage:
      'You sign in with a code, not a password. The first time, this creates your account.',
    emailLabel: 'E-mail',
    emailPlaceholder: 'you@example.com',
    emailInvalid: 'Enter a full e-mail address, such as you@example.com.',
    sendCode: 'Send code',
    privacy: 'No ads. Your data is not sold or shared.',
    codeTitle: 'Enter the code',
    codeMessage: 'We sent a 6-digit code to <email/>. It is valid for 10 minutes.',
    codeLabel: '6-digit code',
    codeIncomplete: 'Enter all 6 digits of the code.',
    submit: 'Sign in',
    resend: 'Resend code',
    resendIn: 'Resend code in {{time}}',
    resent: 'We sent a new code.',
    spamHint: 'Nothing yet? Check your spam folder.',
  },
});
