import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  not_found: 'Isto já não existe.',
  unauthorized: 'Inicie sessão novamente para continuar.',
  validation_error: 'O servidor não aceitou os dados. Verifique o que introduziu.',
};
