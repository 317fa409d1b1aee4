import type { Catalog } from '../types';

export const signIn: Catalog['signIn'] = {
  title: 'Se connecter',
  existingAccount: 'J’ai déjà un compte',
  emptyAccount: 'Connexion réussie. Ce compte n’a pas encore de carnet.',
  heading: 'Votre rêve, sur tous vos appareils',
  description: 'Aucun mot de passe requis. Votre compte est créé à la première connexion.',
  email: 'Adresse e-mail',
  sendCode: 'Envoyer le code',
  or: 'ou',
  continueWith: 'Continuer avec {{provider}}',
  code: {
    heading: 'Consultez vos e-mails',
    description: 'Nous avons envoyé un code à {{email}}. Il est valable {{minutes}} minutes.',
    label: 'Code à 6 chiffres',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Nouveau code envoyé. Le précédent n’est plus valable.',
    changeEmail: 'Utiliser une autre adresse',
  },
  errors: {
    invalidEmail: 'Saisissez une adresse comme nom@example.com.',
    codeIncomplete: 'Saisissez les 6 chiffres.',
    codeIncorrect: 'Ce code est incorrect. Vérifiez-le et réessayez.',
    codeExpired: 'Ce code a expiré ou a été essayé trop souvent. Demandez-en un nouveau.',
    rateLimited: 'Trop de tentatives. Réessayez plus tard.',
    mailUnavailable: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
    unreachable: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
    offline: 'Vous êtes hors ligne : un accès à Internet est nécessaire.',
    tooManyAccounts: 'Ce navigateur ne peut pas stocker un compte de plus. Utilisez un autre profil.',
    failed: 'La connexion a échoué. Veuillez réessayer.',
  },
};
