import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Definições',
  system: { label: 'Sistema', description: 'Igual ao telemóvel' },
  theme: { title: 'Tema', light: 'Claro', dark: 'Escuro' },
  language: { title: 'Idioma', ownName: 'Português' },
  textSize: {
    title: 'Texto do calendário',
    label: 'Tamanho',
    preview: 'Pré-visualização desta semana',
    hint: 'Os códigos e as horas crescem até onde couberem no dia.',
  },
  about: {
    title: 'Sobre e aviso legal',
    version: 'Versão {{version}}',
    disclaimer: 'Aviso legal',
    data: 'Os seus dados',
    privateTitle: 'Privado',
    privateMessage: 'As notas, fotos, ausências e remunerações ficam neste telemóvel e nas suas cópias de segurança.',
    sharedTitle: 'Visível para os colegas',
    sharedMessage: 'As suas iniciais, as propostas de troca, e as férias e rotações que decidir partilhar.',
  },
};
