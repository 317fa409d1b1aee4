import type { Catalog } from '../types';

export const reminder: Catalog['reminder'] = {
  title: 'Rappel quotidien',
  enable: 'Me rappeler de noter',
  explanation: 'Ignoré les jours où vous avez déjà noté une opération.',
  denied: 'Les notifications de Dreamward sont désactivées : le rappel ne peut pas s’afficher.',
  openSettings: 'Ouvrir les réglages',
  offer: {
    title: 'Envie d’un rappel quotidien ?',
    message: 'Votre objectif n’avance que les jours avec une opération.',
    accept: 'Me le rappeler',
    decline: 'Non, merci',
  },
  notification: {
    title: 'Quelque chose à noter aujourd’hui ?',
    body: 'Une opération suffit pour que la journée compte.',
  },
};
