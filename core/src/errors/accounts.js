export const accountErrors = {
  wrong_credentials: [401, 'Wrong email or password', 'E-mail ou senha incorretos'],
  access_removed: [
    401,
    'You no longer have access to a company, and were signed out',
    'Você perdeu o acesso a uma empresa, e sua sessão foi encerrada',
  ],
  account_deleted: [401, 'This account was deleted', 'Esta conta foi excluída'],
  sign_up_closed: [
    403,
    'This server takes new accounts by invitation only',
    'Este servidor só aceita novas contas por convite',
  ],
  email_taken: [409, 'This email already has an account', 'Este e-mail já tem uma conta'],
  link_expired: [
    410,
    'This link has expired or was already used. Ask for a new one',
    'Este link expirou ou já foi usado. Peça um novo',
  ],
  invalid_email: [
    422,
    'Enter an email such as name@example.com',
    'Digite um e-mail como nome@exemplo.com',
  ],
  password_missing: [422, 'Enter your password', 'Digite sua senha'],
  password_length: [
    422,
    'Use a password of 8 to 200 characters',
    'Use uma senha de 8 a 200 caracteres',
  ],
  invalid_company_name: [
    422,
    "Enter the company's name, in up to 120 characters",
    'Digite o nome da empresa, com até 120 caracteres',
  ],
  invalid_cnpj: [422, 'Invalid CNPJ', 'CNPJ inválido'],
  invalid_state: [422, 'Choose a state (UF)', 'Escolha um estado (UF)'],
  invalid_role: [
    422,
    'Choose a role: operator or admin',
    'Escolha um perfil: operador ou administrador',
  ],
  company_exists: [
    409,
    'You already have a company with this CNPJ',
    'Você já tem uma empresa com este CNPJ',
  ],
  already_member: [
    409,
    'This person is already a member',
    'Esta pessoa já é usuária desta empresa',
  ],
  confirmation_outdated: [
    409,
    'Nothing was done, because what this would do has changed. Read it again before you confirm',
    'Nada foi feito, porque o efeito desta ação mudou. Leia de novo antes de confirmar',
  ],
  last_admin: [
    409,
    'A company needs an administrator. Promote another member first',
    'A empresa precisa de um administrador. Promova outro usuário antes',
  ],
  company_limit: [
    403,
    "Your plan's limit of companies is {{limit}}. Ask whoever runs this server for a larger plan",
    'O limite de empresas do seu plano é {{limit}}. Peça um plano maior a quem mantém este servidor',
  ],
  member_limit: [
    403,
    "The plan's limit of members is {{limit}}, counting invitations. Ask whoever runs this server for a larger plan",
    'O limite de usuários do plano é {{limit}}, contando os convites. Peça um plano maior a quem mantém este servidor',
  ],
  unknown_account: [404, 'No account has this email', 'Nenhuma conta tem este e-mail'],
  unknown_plan: [422, 'The plans are: {{plans}}', 'Os planos são: {{plans}}'],
  invalid_server_address: [
    422,
    'Enter an address such as https://docs.example.com',
    'Digite um endereço como https://docs.exemplo.com.br',
  ],
  not_our_server: [
    422,
    'No Tax Document Manager server answers at this address',
    'Nenhum servidor do Gestor de Documentos Fiscais responde neste endereço',
  ],
};
