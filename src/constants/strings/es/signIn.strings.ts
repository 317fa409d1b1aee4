import type { Catalog } from '../types';

export const signIn: Catalog['signIn'] = {
  title: 'Iniciar sesión',
  existingAccount: 'Ya tengo una cuenta',
  emptyAccount: 'Has iniciado sesión. Esta cuenta aún no tiene libros.',
  heading: 'Tu sueño, en todos tus dispositivos',
  description: 'No necesitas contraseña. Si es tu primera vez, se creará tu cuenta.',
  email: 'Correo electrónico',
  sendCode: 'Enviar código',
  or: 'o',
  continueWith: 'Continuar con {{provider}}',
  code: {
    heading: 'Revisa tu correo',
    description: 'Enviamos un código a {{email}}. Es válido durante {{minutes}} minutos.',
    label: 'Código de 6 dígitos',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Enviamos otro código. El anterior ya no sirve.',
    changeEmail: 'Usar otra dirección',
  },
  errors: {
    invalidEmail: 'Escribe una dirección como nombre@example.com.',
    codeIncomplete: 'Escribe los 6 dígitos.',
    codeIncorrect: 'Ese código no es correcto. Revísalo e inténtalo de nuevo.',
    codeExpired: 'Ese código caducó o se probó demasiadas veces. Pide otro.',
    rateLimited: 'Demasiados intentos. Inténtalo más tarde.',
    mailUnavailable: 'No se pudo enviar el correo. Inténtalo en un momento.',
    unreachable: 'No se puede conectar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
    offline: 'No tienes conexión: la necesitas para iniciar sesión.',
    tooManyAccounts: 'Este navegador no puede guardar los datos de otra cuenta. Usa otro perfil.',
    failed: 'No se pudo iniciar sesión. Inténtalo de nuevo.',
  },
};
