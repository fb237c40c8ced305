import type { limits as english } from '../en/limits';

export const limits: typeof english = {
  conflict: {
    short: 'Apenas {{duration}} de descanso',
    proposedShort: 'Deixa {{duration}} de descanso',
    overlap: 'Sobreposição de {{duration}}',
    before: 'antes do {{code}} ({{weekday, lowercase}}, às {{time}}).',
    after: 'depois do {{code}} (termina {{weekday, lowercase}}, às {{time}}).',
    overlapNext: 'com o {{code}} (começa {{weekday, lowercase}}, às {{time}}).',
    overlapPrevious: 'com o {{code}} (termina {{weekday, lowercase}}, às {{time}}).',
    minimum: 'O seu mínimo é {{duration}}.',
    earliestStart: 'Com {{duration}} de descanso, a entrada é a partir de {{weekday, lowercase}}, às {{time}}.',
    unnamedShift: 'serviço',
    namedShift: 'serviço {{code}}',
    notificationTitle: 'Descanso insuficiente: {{date, lowercase}}',
  },
  violation: {
    'shift-length': 'Serviço de {{figure}}.',
    'seven-day-total': '{{figure}} de trabalho em 7 dias ({{range}}).',
    'weekly-rest': 'Apenas {{figure}} de descanso semanal ({{range}}).',
    'consecutive-days': '{{figure}} dias de trabalho seguidos ({{range}}).',
    'consecutive-nights': '{{figure}} noites seguidas ({{range}}).',
    maximum: 'O seu limite é {{limit}}.',
    minimum: 'O seu mínimo é {{limit}}.',
  },
  title: 'Descanso e limites',
  note: 'Estas verificações são só uma ajuda e nunca bloqueiam. Prevalece o seu acordo de empresa.',
  sections: {
    presets: 'Partir de uma predefinição',
    rest: 'Descanso mínimo entre serviços',
    limits: 'Limites opcionais',
  },
  presets: {
    default: { name: 'Só descanso', summary: '12\u00A0h entre serviços' },
    'eu-cross-border': {
      name: 'Serviço transfronteiriço na UE',
      summary: 'Diretiva 2005/47/CE: 12\u00A0h na sede, 8\u00A0h fora da sede, 36\u00A0h de descanso semanal',
    },
    'uk-rail': {
      name: 'Limites habituais no Reino Unido',
      summary: '12\u00A0h de serviço, 12\u00A0h de descanso, 72\u00A0h em 7 dias, 13 dias seguidos',
    },
  },
  presetApplied: 'Predefinição aplicada',
  fields: {
    minHeadquartersRestMinutes: 'Na sede',
    minAwayRestMinutes: 'Fora da sede',
    maxShiftMinutes: 'Duração máxima',
    maxMinutesInSevenDays: 'Horas em 7 dias',
    maxConsecutiveWorkDays: 'Dias seguidos',
    maxConsecutiveNights: 'Noites seguidas',
    minWeeklyRestMinutes: 'Descanso semanal',
  },
  turnOff: 'Desligar este limite',
};
