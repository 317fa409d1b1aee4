import type { Catalog } from '../types';

export const settings: Catalog['settings'] = {
  sections: {
    account: 'Plan y cuenta',
    ledger: 'Libro',
    preferences: 'Preferencias',
    data: 'Tus datos',
  },
  plan: {
    free: 'Plan gratuito',
    vip: 'Dreamward VIP',
    upgrade: 'Descubre lo que añade VIP',
    activeUntil: 'Activo hasta el {{date}}',
    endedOn: 'VIP terminó el {{date}}',
  },
  categories: {
    label: 'Categorías',
    caption: 'Añade, renombra o archiva',
  },
  goals: {
    label: 'Metas',
    caption: 'Activas, terminadas y archivadas',
  },
  repeats: {
    label: 'Repeticiones',
    caption: 'Alquiler, sueldo, suscripciones',
  },
  reminder: {
    label: 'Recordatorio diario',
    caption: 'Solo los días sin movimientos',
  },
  themes: {
    label: 'Temas',
    caption: 'Claro, oscuro y colores',
  },
  language: {
    label: 'Idioma',
    device: 'Igual que el dispositivo',
  },
  backup: {
    label: 'Copia de seguridad',
    caption: 'Todos los libros y fotos en un archivo',
  },
  version: 'Dreamward {{version}}',
};
