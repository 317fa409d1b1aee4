import type { Catalog } from '../types';

export const entry: Catalog['entry'] = {
  add: 'Añadir movimiento',
  newTitle: 'Nuevo movimiento',
  editTitle: 'Editar movimiento',
  notePlaceholder: '¿Para qué fue?',
  suggestions: 'Notas anteriores',
  marks: {
    photo: 'con foto',
    repeat: 'se repite',
  },
  errors: {
    categoryRequired: 'Elige una categoría.',
    tooFarAhead: 'Elige una fecha y hora dentro de 1 día como máximo.',
  },
  delete: {
    action: 'Eliminar movimiento',
    title: '¿Eliminar este movimiento?',
    message: 'Dejará de contar en tus metas, presupuestos e informes.',
    done: 'Movimiento eliminado.',
  },
};
