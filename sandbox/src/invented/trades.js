import { withCnpjDigits } from '#core';

// Goods are listed by name, NCM, unit, price in cents, grams, and whether they have a barcode.

/** What any issuer sells, but those below. */
export const SUNDRIES = [
  ['Papel sulfite A4 75 g, resma', '48025610', 'PCT', 2790, 2340, true],
  ['Caixa de papelão 40 x 30 x 25 cm', '48191000', 'UN', 485, 320, true],
  ['Fita adesiva transparente 48 mm', '39191010', 'RL', 690, 110, true],
  ['Café torrado e moído 500 g', '09012100', 'PCT', 2450, 500, true],
  ['Luva nitrílica, caixa com 100', '40151900', 'CX', 3990, 450, true],
  ['Filme stretch 500 mm', '39201099', 'RL', 5860, 3800, true],
  ['Palete de madeira 1,00 x 1,20 m', '44152000', 'UN', 7400, 22_000, false],
  ['Etiqueta térmica 100 x 150 mm', '48219000', 'RL', 3215, 760, true],
  ['Detergente neutro 5 L', '34025000', 'GL', 2180, 5100, true],
];

const NAMED = {
  grain: [
    'Cerealista Teste Ltda',
    ['Arroz agulhinha 5 kg, fardo', '10063021', 'FD', 14_940, 30_000, true],
    ['Feijão carioca 1 kg, fardo', '07133399', 'FD', 7890, 10_000, true],
    ['Farinha de trigo 25 kg', '11010010', 'SC', 9250, 25_000, true],
    ['Açúcar cristal 5 kg, fardo', '17019900', 'FD', 11_370, 30_000, true],
    ['Milho de pipoca 500 g, caixa', '10059010', 'CX', 6480, 10_000, true],
  ],
  meat: [
    'Frigorífico Imaginário Ltda',
    ['Peito de frango congelado, caixa', '02071400', 'CX', 28_620, 18_000, true],
    ['Linguiça toscana 5 kg', '16010000', 'PCT', 9445, 5000, true],
    ['Costela bovina, caixa', '02022090', 'CX', 51_800, 20_000, true],
    ['Bacon em manta 4 kg', '02101200', 'PC', 13_160, 4000, true],
    ['Hambúrguer 90 g, caixa com 36', '16025000', 'CX', 7235, 3240, true],
  ],
  dairy: [
    'Laticínios Fictícios Ltda',
    ['Leite integral 1 L, caixa com 12', '04012010', 'CX', 5748, 12_400, true],
    ['Queijo muçarela, peça de 4 kg', '04061010', 'PC', 14_760, 4000, true],
    ['Manteiga 200 g, caixa com 24', '04051000', 'CX', 26_136, 4800, true],
    ['Iogurte natural 170 g, bandeja', '04032000', 'BD', 3894, 2040, true],
    ['Requeijão cremoso 1,5 kg', '04061090', 'UN', 4315, 1500, true],
  ],
  metal: [
    'Metalúrgica Exemplo S.A.',
    ['Parafuso sextavado M8, cento', '73181500', 'CT', 6830, 2100, true],
    ['Prateleira de aço 90 x 40 cm', '94039100', 'UN', 8975, 3200, true],
    ['Rodízio giratório 4 polegadas', '83022000', 'UN', 3760, 850, true],
    ['Cantoneira perfurada 2 m', '72166190', 'UN', 4290, 1900, false],
    ['Cadeado de latão 40 mm', '83011000', 'UN', 3145, 160, true],
  ],
  cleaning: [
    'Produtos de Limpeza Ensaio Ltda',
    ['Água sanitária 5 L', '28289011', 'GL', 1390, 5200, true],
    ['Sabão em pó 4 kg', '34025000', 'PCT', 3875, 4000, true],
    ['Álcool 70% 1 L, caixa com 12', '22072019', 'CX', 9480, 10_800, true],
    ['Papel toalha, fardo', '48182000', 'FD', 6215, 3600, true],
    ['Saco de lixo 100 L, cento', '39232190', 'CT', 5490, 4500, true],
  ],
  carrier: ['Transportes Modelo S.A.'],
};

/** The issuers that have a name and goods of their own, by trade. */
export const TRADES = Object.fromEntries(
  Object.entries(NAMED).map(([trade, [name, ...goods]], index) => [
    trade,
    { cnpj: withCnpjDigits(`9999990${index + 1}0001`), name, goods, firstCode: 100 * (index + 1) },
  ]),
);

export const tradeOf = cnpj => Object.values(TRADES).find(trade => trade.cnpj === cnpj);
