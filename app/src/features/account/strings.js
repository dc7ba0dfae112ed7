import { addStrings } from '../../i18n';

addStrings('account', {
  email: ['Email', 'E-mail'],
  emailExample: ['name@example.com', 'nome@exemplo.com'],
  password: ['Password', 'Senha'],
  passwordHint: ['At least 8 characters', 'Pelo menos 8 caracteres'],
  showTyped: ['Show what is typed', 'Mostrar o que foi digitado'],
  hideTyped: ['Hide what is typed', 'Ocultar o que foi digitado'],
  signIn: ['Sign in', 'Entrar'],
  forgot: ['Forgot password?', 'Esqueceu a senha?'],
  demo: ['Try the demo', 'Experimentar a demonstração'],
  demoHint: [
    'A demo is erased after {{days}} days without use.',
    'A demonstração é apagada após {{days}} dias sem uso.',
  ],
  demoNotice: [
    'This is a demo. It is erased after {{days}} days without use, and signing out ends it. Create an account for real work.',
    'Esta é uma demonstração. Ela é apagada após {{days}} dias sem uso e termina quando você sai. Para o trabalho real, crie uma conta.',
  ],
  ended: {
    removed: ['You were removed from a company.', 'Seu acesso a uma empresa foi removido.'],
    company_deleted: [
      'A company that you were in was deleted by its administrator.',
      'Uma empresa da qual você fazia parte foi excluída pelo administrador.',
    ],
    demo_unused: [
      'The demo was erased after {{days}} days without use.',
      'A demonstração foi apagada após {{days}} dias sem uso.',
    ],
    others: ['Sign in again to see the others.', 'Entre de novo para ver as outras.'],
  },
  confirm: {
    title: ['Email confirmation', 'Confirmação de e-mail'],
    done: ['{{email}} is confirmed.', '{{email}} está confirmado.'],
    whereToAsk: [
      'Settings shows whether your email is confirmed, and sends a new link.',
      'Em Configurações você vê se o e-mail está confirmado e pede um novo link.',
    ],
    goOn: ['Continue', 'Continuar'],
    verified: ['Email confirmed', 'E-mail confirmado'],
    unverified: ['Email not confirmed', 'E-mail não confirmado'],
    why: [
      'Notices about documents are mailed to administrators only at a confirmed address.',
      'Os avisos sobre documentos só são enviados a administradores com e-mail confirmado.',
    ],
    resend: ['Send confirmation link', 'Enviar link de confirmação'],
    sent: ['The link was sent. It works for 7 days.', 'O link foi enviado. Ele vale por 7 dias.'],
    filed: [
      'This server sends no email. The link is in its mail folder for 7 days: ask whoever runs it.',
      'Este servidor não envia e-mails. O link fica por 7 dias na pasta de mensagens dele: peça a quem o mantém.',
    ],
    refused: [
      'The mail server did not take the message. Try again later.',
      'O servidor de e-mail não aceitou a mensagem. Tente mais tarde.',
    ],
  },
  newHere: ['New here?', 'Primeira vez?'],
  createAccount: ['Create an account', 'Crie uma conta'],
  backToSignIn: ['Back to sign-in', 'Voltar ao login'],
  server: {
    label: ['Server address', 'Endereço do servidor'],
    hint: [
      'Use the address at which your company opens the web panel.',
      'Use o endereço em que sua empresa abre o painel web.',
    ],
    example: ['docs.example.com', 'docs.exemplo.com.br'],
    connect: ['Connect', 'Conectar'],
    change: ['Change server', 'Trocar de servidor'],
  },
  signUp: {
    title: ['Create your account', 'Crie sua conta'],
    hint: [
      'You will add your company next. To join a colleague’s, ask them for an invitation.',
      'Em seguida você cadastra sua empresa. Para entrar na de um colega, peça um convite.',
    ],
    action: ['Create account', 'Criar conta'],
  },
  reset: {
    title: ['Reset your password', 'Redefina sua senha'],
    hint: [
      'We will send you a link to choose a new one.',
      'Vamos enviar um link para você escolher uma nova.',
    ],
    send: ['Send reset link', 'Enviar link'],
    sent: [
      'If {{email}} has an account, a link is on its way. It works for one hour.',
      'Se {{email}} tiver uma conta, o link está a caminho. Ele vale por uma hora.',
    ],
    filed: [
      'This server sends no email. If {{email}} has an account, the link is in the server’s mail folder for one hour: ask whoever runs it.',
      'Este servidor não envia e-mails. Se {{email}} tiver uma conta, o link fica por uma hora na pasta de mensagens do servidor: peça a quem o mantém.',
    ],
    choose: ['Choose a new password', 'Escolha uma nova senha'],
    chooseHint: [
      'For {{email}}. Your other devices will ask for it.',
      'Para {{email}}. Seus outros aparelhos vão pedir a nova senha.',
    ],
    newPassword: ['New password', 'Nova senha'],
    save: ['Save and sign in', 'Salvar e entrar'],
    askAgain: ['Ask for a new link', 'Pedir um novo link'],
  },
  invitation: {
    title: ['You are invited', 'Você recebeu um convite'],
    yourPassword: ['Your password', 'Sua senha'],
    newPassword: ['Choose a password', 'Escolha uma senha'],
    accept: ['Accept invitation', 'Aceitar convite'],
    later: ['Not now', 'Agora não'],
  },
  again: {
    title: ['Your sign-in has expired', 'Sua sessão expirou'],
    hint: [
      'Your work is safe on this device. Enter the password of {{email}} to send it.',
      'Seu trabalho está salvo neste aparelho. Digite a senha de {{email}} para enviá-lo.',
    ],
  },
  settings: {
    company: ['Company', 'Empresa'],
    account: ['Account', 'Conta'],
    language: ['Language', 'Idioma'],
    deviceLanguage: ['Automatic', 'Automático'],
    Company: {
      title: ['Company details', 'Cadastro da empresa'],
      hint: [
        'Correct its name or state, or delete it',
        'Corrija o nome ou a UF, ou exclua a empresa',
      ],
    },
    Certificate: {
      title: ['Digital certificate', 'Certificado digital'],
      hint: ['Upload one to consult and manifest', 'Envie um para consultar e manifestar'],
    },
    validUntil: ['Valid until {{date}}', 'Válido até {{date}}'],
    Receiving: {
      title: ['Receiving', 'Busca automática na Sefaz'],
      hint: [
        'Consult after capture, receive automatically',
        'Consultar após a captura, buscar novos documentos',
      ],
    },
    Members: {
      title: ['Members', 'Usuários'],
      hint: ['Invite people and set their roles', 'Convide pessoas e defina seus perfis'],
    },
    requests_one: [
      '1 member asked for their data to be deleted',
      '1 usuário pediu a exclusão dos seus dados',
    ],
    requests_other: [
      '{{count}} members asked for their data to be deleted',
      '{{count}} usuários pediram a exclusão dos seus dados',
    ],
    Export: {
      title: ['Export for accounting', 'Exportar para a contabilidade'],
      hint: ['A month’s PDFs and XMLs in one ZIP', 'PDFs e XMLs do mês em um ZIP'],
    },
  },
  plan: {
    title: ['Plan', 'Plano'],
    names: {
      basic: ['Basic', 'Básico'],
      standard: ['Standard', 'Padrão'],
      unlimited: ['Unlimited', 'Ilimitado'],
    },
    documentsPerMonth: ['Documents this month', 'Documentos neste mês'],
    members: ['Members and invitations', 'Usuários e convites'],
    companies: ['Companies', 'Empresas'],
    used: ['{{used, number}} of {{limit, number}}', '{{used, number}} de {{limit, number}}'],
    over: [
      'This month’s documents are over the allowance. Nothing is lost or locked. Ask whoever runs this server for a larger plan.',
      'Os documentos deste mês passaram da franquia. Nada é perdido nem bloqueado. Peça um plano maior a quem mantém este servidor.',
    ],
    offline: ['Connect to see the plan and its usage.', 'Conecte-se para ver o plano e o uso.'],
  },
  signOut: {
    action: ['Sign out', 'Sair'],
    title: ['Sign out with unsent work?', 'Sair com trabalho não enviado?'],
    unsent_one: [
      '1 operation has not reached the server. It stays on this device and is sent when you sign in here again.',
      '1 item da fila de envio ainda não chegou ao servidor. Ele fica neste aparelho e é enviado quando você entrar aqui de novo.',
    ],
    unsent_other: [
      '{{count}} operations have not reached the server. They stay on this device and are sent when you sign in here again.',
      '{{count}} itens da fila de envio ainda não chegaram ao servidor. Eles ficam neste aparelho e são enviados quando você entrar aqui de novo.',
    ],
    unsaved_one: [
      '1 scanned document is not saved. It waits in its company’s Batch scan, on this device, until you save it.',
      '1 documento lido não foi salvo. Ele fica na Leitura em lote da sua empresa, neste aparelho, até você salvar.',
    ],
    unsaved_other: [
      '{{count}} scanned documents are not saved. Each waits in its company’s Batch scan, on this device, until you save it.',
      '{{count}} documentos lidos não foram salvos. Cada um fica na Leitura em lote da sua empresa, neste aparelho, até você salvar.',
    ],
    demoTitle: ['End the demo?', 'Encerrar a demonstração?'],
    demo: [
      'A demo has no password, so after signing out you cannot return to it or to its documents.',
      'A demonstração não tem senha. Depois de sair, você não consegue voltar a ela nem aos seus documentos.',
    ],
    anyway: ['Sign out anyway', 'Sair mesmo assim'],
  },
  request: {
    ask: {
      title: ['Ask to delete my data', 'Pedir a exclusão dos meus dados'],
      hint: ['An administrator carries it out', 'Um administrador faz a exclusão'],
      message: [
        'The administrators of your companies will see your request. When the last of them removes you, your account and email are erased. The documents you captured stay with each company.',
        'Os administradores das suas empresas verão o pedido. Quando o último deles remover você, sua conta e seu e-mail são apagados. Os documentos que você capturou ficam com cada empresa.',
      ],
      action: ['Send request', 'Enviar pedido'],
    },
    withdraw: {
      title: ['Deletion requested', 'Exclusão solicitada'],
      hint: [
        'Waiting for an administrator since {{time}}',
        'Aguardando um administrador desde {{time}}',
      ],
      message: [
        'Withdraw the request to keep your account.',
        'Retire o pedido para manter sua conta.',
      ],
      action: ['Withdraw request', 'Retirar pedido'],
    },
  },
  deletion: {
    title: ['Delete account', 'Excluir conta'],
    alone: [
      'The account {{email}} will be erased for good. No company is deleted with it.',
      'A conta {{email}} será apagada para sempre. Nenhuma empresa é excluída com ela.',
    ],
    withCompanies: [
      'The account {{email}} will be erased for good, and so will the companies below, where you are the only administrator, with all their documents and files.',
      'A conta {{email}} será apagada para sempre, junto com as empresas abaixo, que só você administra, e todos os seus documentos e arquivos.',
    ],
    exportFirst: [
      'Export first. The law requires a company to keep its XML files, and these may be the only copies.',
      'Exporte antes. A lei obriga a empresa a guardar seus XMLs, e estas podem ser as únicas cópias.',
    ],
    members_one: ['1 other member loses it:', '1 outro usuário perde o acesso:'],
    members_other: [
      '{{count}} other members lose it:',
      '{{count}} outros usuários perdem o acesso:',
    ],
    erasedToo: [
      '{{email}}, whose account is erased too, as they asked',
      '{{email}}, cuja conta também é apagada, como pediu',
    ],
    export: ['Export everything', 'Exportar tudo'],
    word: ['DELETE', 'EXCLUIR'],
    type: ['Type {{word}} to confirm', 'Digite {{word}} para confirmar'],
    action: ['Delete account for good', 'Excluir conta para sempre'],
  },
  crash: {
    title: ['Something went wrong', 'Algo deu errado'],
    hint: [
      'Your saved documents and unsent work are safe.',
      'Seus documentos salvos e a fila de envio estão seguros.',
    ],
    reopen: ['Reopen the app', 'Reabrir o aplicativo'],
  },
});
