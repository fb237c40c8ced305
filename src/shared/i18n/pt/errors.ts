import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  not_found: 'Isto já não existe.',
  unauthorized: 'Inicie sessão novamente para continuar.',
  validation_error: 'O servidor não aceitou os dados. Verifique o que introduziu.',
  cross_depot: 'Este colega não pertence ao seu depósito.',
  date_too_far: 'Pode propor um dia com até dois anos de antecedência.',
  day_already_swapped: 'Outra troca já alterou este dia.',
  day_unavailable: 'Tem uma ausência ou férias confirmadas neste dia.',
  invalid_recipient: 'Este colega já não pertence ao seu depósito.',
  no_shift_to_replace: 'Um dia de descanso não precisa de substituição.',
  offer_accepted: 'Esta proposta já foi aceite.',
  offer_cancelled: 'Esta proposta foi cancelada.',
  offer_declined: 'Esta proposta já foi recusada.',
  offer_expired: 'Este dia já passou, por isso a proposta expirou.',
  open_offer_exists: 'Já tem uma proposta em aberto para este dia.',
  recipient_has_shift: 'Já tem serviço neste dia.',
};
