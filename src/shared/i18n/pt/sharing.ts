import type { sharing as english } from '../en/sharing';

export const sharing: typeof english = {
  title: 'Partilha',
  loadFailed: 'Não foi possível carregar a partilha',
  offlineTitle: 'Está sem ligação',
  offlineMessage: 'Ligue-se para ver e alterar o que partilha.',
  neverShared: 'Nenhuma das opções partilha notas, fotos, remuneração ou motivos de ausência.',
  upload: {
    sent: 'Último envio dos seus dias: {{time}}.',
    pending: 'Os seus dias ainda não foram enviados.',
    noSchedule: 'Este telemóvel não tem escala, por isso não envia dias.',
  },
  finder: {
    title: 'Procura de trocas',
    toggle: 'Aparecer aos colegas',
    consent:
      'Os colegas do seu depósito veem as suas iniciais e as suas rotações dos próximos 60 dias e dos 7 anteriores: código, horas, locais e se o descanso é na sede ou fora da sede. Uma ausência ou férias confirmadas aparecem apenas como indisponível.',
    enabled: 'Já aparece aos colegas',
    disabled: 'Os colegas deixaram de ver as suas rotações',
  },
  feed: {
    title: 'Calendário para a família',
    consent:
      'Quem tiver o endereço secreto vê os seus dias de trabalho na aplicação de calendário, do último mês aos próximos onze: código, horas e locais. Pode desligar quando quiser.',
    create: 'Criar endereço',
    created: 'Endereço criado',
    address: 'Endereço secreto',
    createdAt: 'Criado: {{time}}',
    instructions:
      'Na aplicação de calendário, basta adicionar um calendário «por URL» ou «por subscrição» e colar o endereço.',
    share: 'Partilhar endereço',
    shareFailed: 'Não foi possível partilhar o endereço. Tente de novo.',
    otherPhone: 'O endereço só está no telemóvel que o criou. Partilhe-o a partir de lá, ou substitua-o aqui.',
    replace: 'Substituir endereço',
    replaceTitle: 'Substituir o endereço?',
    replaceMessage: 'O endereço atual deixa de funcionar. Envie o novo a quem deve continuar a ver os seus dias.',
    replaceConfirm: 'Substituir',
    replaced: 'Endereço substituído',
    revoke: 'Desligar',
    revokeTitle: 'Desligar o calendário?',
    revokeMessage:
      'O endereço deixa de funcionar de vez. As aplicações de calendário podem manter os dias já carregados.',
    revoked: 'O endereço deixou de funcionar',
  },
};
