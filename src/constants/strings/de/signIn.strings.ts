import type { Catalog } from '../types';

export const signIn: Catalog['signIn'] = {
  title: 'Anmelden',
  existingAccount: 'Ich habe schon ein Konto',
  emptyAccount: 'Du bist angemeldet. Dieses Konto hat noch keine Bücher.',
  heading: 'Dein Traum, auf jedem Gerät',
  description: 'Ganz ohne Passwort. Bist du neu, wird dein Konto dabei erstellt.',
  email: 'E-Mail-Adresse',
  sendCode: 'Code senden',
  or: 'oder',
  continueWith: 'Weiter mit {{provider}}',
  code: {
    heading: 'Schau in dein Postfach',
    description: 'Wir haben einen Code an {{email}} geschickt. Er gilt {{minutes}} Minuten.',
    label: '6-stelliger Code',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    resent: 'Wir haben einen neuen Code geschickt. Der alte gilt nicht mehr.',
    changeEmail: 'Andere Adresse verwenden',
  },
  errors: {
    invalidEmail: 'Gib eine Adresse wie name@example.com ein.',
    codeIncomplete: 'Gib alle 6 Ziffern ein.',
    codeIncorrect: 'Der Code stimmt nicht. Prüfe ihn und versuche es noch einmal.',
    codeExpired: 'Der Code ist abgelaufen oder wurde zu oft versucht. Fordere einen neuen an.',
    rateLimited: 'Zu viele Versuche. Bitte versuche es später noch einmal.',
    mailUnavailable: 'Die E-Mail konnte nicht gesendet werden. Bitte versuche es gleich noch einmal.',
    unreachable: 'Der Server ist nicht erreichbar. Prüfe deine Verbindung und versuche es noch einmal.',
    offline: 'Du bist offline – zum Anmelden brauchst du eine Verbindung.',
    tooManyAccounts: 'Dieser Browser kann kein weiteres Konto speichern. Verwende ein anderes Browserprofil.',
    failed: 'Die Anmeldung hat nicht geklappt. Bitte versuche es noch einmal.',
  },
};
