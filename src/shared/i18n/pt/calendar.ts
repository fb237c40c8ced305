import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  empty: { title: 'Escolha uma escala para ver o seu serviço.', action: 'Escolher escala' },
  rotationWeek: 'Semana {{week}} de {{weekCount}}',
  firstRotationWeek: 'Desde a sem. {{week}} de {{weekCount}}',
  chooseMonth: '{{month}}, escolher mês',
  previousMonth: 'Mês anterior',
  nextMonth: 'Mês seguinte',
  showEarlierDays: 'Mostrar dias anteriores',
  goToToday: 'Ir para hoje',
  showAgenda: 'Mostrar agenda',
  showMonth: 'Mostrar mês',
  picker: {
    title: 'Ir para o mês',
    previousYear: 'Ano anterior',
    nextYear: 'Ano seguinte',
    yearView: 'Ver um ano inteiro',
    openYear: 'Ver todo o ano de {{year}}',
  },
  hints: {
    publicHoliday: 'feriado: {{name}}',
    plannedHoliday: 'férias planeadas',
    partialAbsence: 'ausência em parte do dia',
    unconfirmed: 'por confirmar',
    limitViolation: 'limite de trabalho excedido',
  },
  legend: {
    title: 'Significado das marcas',
    publicHoliday: 'feriado',
    bands: {
      early: 'Madrugada: entrada 03:00–07:59',
      day: 'Manhã: entrada 08:00–11:59',
      late: 'Tarde: entrada 12:00–19:59',
      night: 'Noite: entrada 20:00–02:59',
    },
  },
  todayCard: { now: 'Em serviço', next: 'A seguir: {{date}}, {{code}} às {{time}}' },
  timeZoneNotice: 'Horas do depósito, onde são {{time}}.',
};
