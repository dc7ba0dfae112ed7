import { addStrings } from '../../i18n';

addStrings('companies', {
  title: ['Your companies', 'Suas empresas'],
  none: ['No company yet', 'Nenhuma empresa ainda'],
  noneHint: [
    'Add the company that receives the documents, or open the invitation that its administrator sent you.',
    'Cadastre a empresa que recebe os documentos, ou abra o convite que o administrador dela enviou.',
  ],
  notLoaded: [
    'You are signed in, but your companies could not be loaded.',
    'Você entrou, mas não foi possível carregar suas empresas.',
  ],
  notYours: [
    'That address is of a company that you are not in. Choose one of yours, or ask its administrator for an invitation.',
    'Esse endereço é de uma empresa da qual você não faz parte. Escolha uma das suas ou peça um convite ao administrador dela.',
  ],
  allBranches: ['All branches', 'Todas as filiais'],
  branches: ['{{count}} companies of CNPJ {{root}}', '{{count}} estabelecimentos do CNPJ {{root}}'],
  add: ['Add company', 'Cadastrar empresa'],
  name: ['Company name', 'Nome da empresa'],
  state: ['State (UF)', 'Estado (UF)'],
  role: ['Role', 'Perfil'],
  roles: { operator: ['Operator', 'Operador'], admin: ['Administrator', 'Administrador'] },
  rolesHint: [
    'Operators capture, consult, manifest and share. Administrators also manage the certificate and the members.',
    'Operadores capturam, consultam, manifestam e compartilham. Administradores também cuidam do certificado e dos usuários.',
  ],
  details: {
    cnpj: [
      'The CNPJ, {{cnpj}}, cannot be changed. If it is wrong, add the right company and delete this one.',
      'O CNPJ, {{cnpj}}, não pode ser alterado. Se estiver errado, cadastre a empresa certa e exclua esta.',
    ],
    saved: ['Company saved', 'Cadastro salvo'],
  },
  deletion: {
    title: ['Delete company', 'Excluir empresa'],
    warning: [
      'This company will be erased for good, with all its documents, files and its certificate. Your account stays.',
      'Esta empresa será apagada para sempre, com todos os seus documentos, arquivos e o certificado. Sua conta continua.',
    ],
    action: ['Delete company for good', 'Excluir empresa para sempre'],
    done: ['{{name}} was deleted', 'A empresa {{name}} foi excluída'],
  },
  invite: {
    title: ['Invite someone', 'Convidar alguém'],
    send: ['Send invitation', 'Enviar convite'],
    mailed: [
      'Invitation sent to {{email}}. Its link works once, for 7 days.',
      'Convite enviado para {{email}}. O link vale uma vez, por 7 dias.',
    ],
    notMailed: [
      'No email was sent. Pass this link to {{email}} yourself. It works once, for 7 days.',
      'Nenhum e-mail foi enviado. Repasse este link para {{email}}. Ele vale uma vez, por 7 dias.',
    ],
    copy: ['Copy link', 'Copiar link'],
    copied: ['Copied', 'Copiado'],
    open: ['Open invitations', 'Convites em aberto'],
    expires: ['expires {{time}}', 'expira em {{time}}'],
    withdrawal: [
      'Withdraw this invitation and its link stops working. For a new link, invite the same email again.',
      'Ao retirar este convite, o link deixa de valer. Para um novo link, convide o mesmo e-mail de novo.',
    ],
    withdraw: ['Withdraw', 'Retirar'],
  },
  member: {
    you: ['you', 'você'],
    wantsDeletion: ['asked for deletion', 'pediu exclusão'],
    requested: [
      'Asked on {{time}} for their data to be deleted. Removing them from their last company erases their account.',
      'Pediu a exclusão dos seus dados em {{time}}. Ao sair da sua última empresa, a conta é apagada.',
    ],
    remove: ['Remove from company', 'Remover da empresa'],
    removal: [
      'This person is signed out, and the company’s documents leave their devices when they next connect. What they captured stays here.',
      'Esta pessoa é desconectada, e os documentos da empresa saem dos aparelhos dela na próxima conexão. O que ela capturou continua aqui.',
    ],
    erasure: [
      'This is their last company, so their account is erased for good, as they asked. What they captured stays here, without their email.',
      'Esta é a última empresa desta pessoa, então a conta dela é apagada para sempre, como ela pediu. O que ela capturou continua aqui, sem o e-mail.',
    ],
    confirm: ['Remove', 'Remover'],
  },
});
