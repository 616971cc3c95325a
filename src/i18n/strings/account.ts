import { defineStrings } from '@/i18n/defineStrings';

export const account = defineStrings({
  'pt-BR': {
    title: 'Conta',
    visitor: 'Você está sem conta',
    signInMessage: 'Guarde lista, compras e estoque.',
    avoidances: 'O que você evita',
    gluten: 'Glúten',
    lactose: 'Lactose',
    deviceOnly: 'Fica só neste aparelho.',
    signOut: 'Sair',
    confirmSignOut: 'Sim, sair',
    signOutTitle: 'Sair da conta?',
    signOutMessage:
      'Sua lista e suas compras continuam guardadas. Para voltar, basta entrar com o mesmo e-mail.',
  },
  en: {
    title: 'Account',
    visitor: 'You are not signed in',
    signInMessage: 'Save your list, purchases and stock.',
    avoidances: 'What you avoid',
    gluten: 'Gluten',
    lactose: 'Lactose',
    deviceOnly: 'Stays on this phone only.',
    signOut: 'Sign out',
    confirmSignOut: 'Yes, sign out',
    signOutTitle: 'Sign out of your account?',
    signOutMessage:
      'Your list and purchases stay saved. To come back, sign in with the same e-mail.',
  },
});
