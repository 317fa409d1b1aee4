import type { Catalog } from '../types';

export const shell: Catalog['shell'] = {
  appName: 'Dreamward',
  tabs: {
    home: 'Inicio',
    reports: 'Informes',
    budgets: 'Presupuestos',
    settings: 'Ajustes',
  },
  notFound: {
    title: 'No encontrado',
    message: 'Esta página no existe o se eliminó.',
    action: 'Ir a Inicio',
  },
  recovery: {
    crash: {
      title: 'Algo salió mal',
      detail: 'Todo lo que guardaste sigue en este dispositivo.',
    },
    openFailed: {
      title: 'No se pudieron abrir tus datos',
      detail: 'No se borró nada. Comprueba que haya espacio libre e inténtalo de nuevo.',
    },
    newerData: {
      title: 'Actualiza Dreamward para continuar',
      detail: 'Tus datos se guardaron con una versión más reciente. No se borró nada.',
    },
    otherTab: {
      title: 'Dreamward está abierto en otra pestaña',
      detail: 'Cierra esa pestaña y se abrirá aquí.',
    },
  },
};
