import type { activation as english } from '../en/activation';

export const activation: typeof english = {
  title: 'Bem-vindo ao Turnout',
  subtitle: 'A sua rotação, os alarmes e as horas num só lugar.',
  modeLabel: 'Conta nova ou existente',
  activate: {
    label: 'Ativar',
    code: 'Código de ativação',
    codeHint: 'Entregue pelo administrador do seu depósito',
    offline: 'É necessária ligação para ativar',
  },
  signIn: {
    label: 'Iniciar sessão',
    offline: 'É necessária ligação para iniciar sessão',
    forgotPassword: 'Esqueceu-se da palavra-passe?',
  },
  expired: {
    title: 'Volte a iniciar sessão',
    bannerTitle: 'A sua sessão terminou.',
    bannerMessage: 'Os seus dados continuam neste telemóvel e os alarmes continuam a tocar.',
    stopAlarms: 'Parar alarmes',
    stopAlarmsTitle: 'Parar os alarmes?',
    stopAlarmsMessage:
      'Nenhum alarme toca e os widgets ficam vazios até iniciar sessão. Os seus dados ficam neste telemóvel.',
  },
  reset: {
    title: 'Recuperar acesso',
    introductionTitle: 'Receba um código por e-mail',
    introduction: 'Serve para definir uma nova palavra-passe. Também o pode pedir ao administrador do seu depósito.',
    sendCode: 'Enviar código',
    haveCode: 'Já tenho um código',
    codeTitle: 'Nova palavra-passe',
    codeIntroduction: 'Introduza o código que recebeu por e-mail ou do administrador do seu depósito.',
    sentTitle: 'Veja o seu e-mail.',
    sentMessage: 'Se este endereço tiver conta, o código está a caminho. Serve uma vez, durante 30 minutos.',
    code: 'Código de recuperação',
    submit: 'Guardar e iniciar sessão',
  },
};
