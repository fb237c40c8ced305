import type { widgets as english } from '../en/widgets';

export const widgets: typeof english = {
  ends: 'Termina às {{time}}',
  endsNextDay: 'Termina às {{time}} do dia seguinte',
  noService: 'Sem serviço',
  noSchedule: { headline: 'Sem escala', footer: 'Escolha uma escala para ver o serviço' },
  signedOut: { headline: 'Sem sessão', footer: 'Abra o Turnout para ver o serviço' },
  outOfDate: { headline: 'Sem dados', footer: 'Abra o Turnout para atualizar' },
};
