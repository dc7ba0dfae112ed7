import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import pino from 'pino';
import { cleanJustification, composeKey } from '#core';
import { makeTestCertificate, startSandbox } from '../../../../sandbox/src/index.js';
import { describeWithOutsideFiles } from '../../../../testing/outsideFiles.js';
import { schemaErrors } from '../../../../testing/schemas.js';
import { startTestServer } from '../../../../testing/server.js';
import { testWithProgram } from '../../../../testing/systemProgram.js';
import { openPfx } from '../certificates/pfx.js';
import { authorityOf, createSefazClient } from './client.js';

const log = pino({ level: 'silent' });
const company = { cnpj: '12ABC34501DE35', uf: 'SP' };
const folder = mkdtempSync(path.join(os.tmpdir(), 'taxdocs-sefaz-'));
const clients = [];
let sandbox;
let identity;

function saved(name, content) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

/** Always aimed at the sandbox, whatever else is changed. */
function clientWith(changes) {
  const { locate, ...authority } = authorityOf({ AUTHORITY: 'sandbox' }, { sandbox });
  clients.push(createSefazClient({ ...authority, ...changes, locate, log }));
  return clients.at(-1);
}

beforeAll(async () => {
  sandbox = await startSandbox();
  const { pfx, password } = await makeTestCertificate(company);
  identity = { id: 'test', ...openPfx(pfx, password).identity };
});
afterAll(async () => {
  clients.forEach(client => client.close());
  await sandbox.close();
  rmSync(folder, { recursive: true });
});

describe('what we send', () => {
  const justification = cleanJustification('Caixa “A” & <B> não veio —\nd’água, ação');
  const answers = [];
  const bodies = [];
  const elements = name =>
    bodies.flatMap(body => body.match(new RegExp(`<${name}[ >].*</${name}>`)) ?? []);

  beforeAll(async () => {
    const client = clientWith();
    const key = (model, number) => composeKey({ model, number, issuerCnpj: '0X0J92JY000196' });
    for (const model of ['55', '65', '57', '67'])
      answers.push(await client.consult(identity, key(model, 1)));
    for (const [model, code, text] of [
      ['55', '210200'],
      ['55', '210210'],
      ['55', '210220'],
      ['55', '210240', justification],
      ['57', '610110', justification],
      ['67', '610110', justification],
    ]) {
      const event = {
        cnpj: company.cnpj,
        accessKey: key(model, code),
        code,
        sequence: 1,
        justification: text,
      };
      answers.push(await client.register(identity, { ...event, now: Date.now() }));
    }
    await client.distribute(identity, 'nfe', company, { accessKey: key('55', 1) });
    for (const family of ['nfe', 'cte']) {
      await client.distribute(identity, family, company, { afterNsu: 0 });
      await client.distribute(identity, family, company, { nsu: 1 });
    }
    bodies.push(...sandbox.calls.map(call => call.body));
  });

  test('is accepted by the sandbox, with letters in the CNPJ and in the key', () => {
    const meanings = answers.map(answer => answer.meaning);
    expect(meanings).toEqual([...Array(4).fill('authorized'), ...Array(6).fill('registered')]);
  });

  describeWithOutsideFiles('validates against the official schema', () => {
    const inFamily = family => elements('distDFeInt').filter(xml => xml.includes(`.br/${family}"`));
    const within = (family, texts) =>
      texts.map(xml => xml.replace(/^<\w+/, `$& xmlns="http://www.portalfiscal.inf.br/${family}"`));
    const details = code =>
      within(
        'nfe',
        elements('evento')
          .filter(xml => xml.includes(`>${code}<`))
          .map(xml => /<detEvento.*<\/detEvento>/.exec(xml)[0]),
      );
    const kept = root => answers.map(answer => answer.eventXml).filter(xml => xml?.includes(root));

    test.each([
      ['nfe/consSitNFe_v4.00.xsd', 2, () => elements('consSitNFe')],
      ['cte/consSitCTe_v4.00.xsd', 2, () => elements('consSitCTe')],
      ['nfe-dist/distDFeInt_v1.01.xsd', 3, () => inFamily('nfe')],
      ['cte-dist/distDFeInt_v1.00.xsd', 2, () => inFamily('cte')],
      ['nfe-event/envEvento_v1.00.xsd', 4, () => elements('envEvento')],
      ...['210200', '210210', '210220', '210240'].map(code => [
        `nfe-event/e${code}_v1.00.xsd`,
        1,
        () => details(code),
      ]),
      ['cte/eventoCTe_v4.00.xsd', 2, () => elements('eventoCTe')],
      ['cte/evPrestDesacordo_v4.00.xsd', 2, () => within('cte', elements('evPrestDesacordo'))],
      ['nfe-event/procEventoNFe_v1.00.xsd', 4, () => kept('procEventoNFe')],
      ['cte/procEventoCTe_v4.00.xsd', 2, () => kept('procEventoCTe')],
    ])('%s', async (schema, count, texts) => {
      expect(texts()).toHaveLength(count);
      expect(await schemaErrors(schema, ...texts())).toEqual([]);
    });
  });

  testWithProgram('xmlsec1')(
    'has signatures that xmlsec1 verifies, inside the envelope and as kept',
    () => {
      const verifies = xml =>
        spawnSync('xmlsec1', [
          ...[
            '--verify',
            '--id-attr:Id',
            'infEvento',
            '--trusted-pem',
            saved('signer.pem', identity.cert),
          ],
          saved('signed.xml', xml),
        ]).status === 0;
      const signed = [
        ...bodies.filter(body => body.includes('<Signature')),
        ...answers.flatMap(answer => answer.eventXml ?? []),
      ];
      expect(signed.map(verifies)).toEqual(Array(12).fill(true));
      expect(verifies(signed[0].replace('<nSeqEvento>1', '<nSeqEvento>2'))).toBe(false);
    },
  );
});

describe('the connection', () => {
  const key = composeKey({ number: 2 });
  const rootsOf = AUTHORITY_CA_FILE =>
    authorityOf({ AUTHORITY: 'production', AUTHORITY_CA_FILE }, { log }).ca;

  test("trusts a root that is not in Node's store when the host supplies it, as PEM or DER", async () => {
    for (const content of [`\ufeff${sandbox.ca}`, new X509Certificate(sandbox.ca).raw]) {
      const ca = rootsOf(saved('root.crt', content));
      expect(ca).toEqual(expect.arrayContaining([...rootCertificates]));
      expect((await clientWith({ ca }).consult(identity, key)).meaning).toBe('authorized');
    }
  });

  test('sends nothing to a server that it cannot verify', async () => {
    const before = sandbox.calls.length;
    const client = clientWith({ ca: rootsOf(saved('other.crt', identity.cert)) });
    expect((await client.consult(identity, key)).meaning).toBe('unreachable');
    expect(sandbox.calls).toHaveLength(before);
  });

  test('gives up on an authority that does not answer', async () => {
    const lift = sandbox.fault({ kind: 'slow', ms: 600_000 });
    expect((await clientWith({ timeoutMs: 200 }).consult(identity, key)).meaning).toBe(
      'unreachable',
    );
    lift();
  });

  test('production and homologation differ in environment and in host', () => {
    const target = { service: 'NFeConsultaProtocolo4', authorizer: 'MS', model: '55' };
    const modes = ['production', 'homologation'].map(AUTHORITY => {
      const settings = { AUTHORITY, AUTHORITY_CA_FILE: saved('root.crt', sandbox.ca) };
      const { tpAmb, locate } = authorityOf(settings, { log });
      return [tpAmb, new URL(locate(target)).host];
    });
    expect(modes).toEqual([
      [1, 'nfe.sefaz.ms.gov.br'],
      [2, 'hom.nfe.sefaz.ms.gov.br'],
    ]);
  });

  test.each([
    ['production', () => undefined],
    ['homologation', () => path.join(folder, 'absent.crt')],
    ['production', () => saved('page.crt', '<html>Not found</html>')],
  ])(
    'a server in %s does not start without its root, and says where to get it (%#)',
    async (AUTHORITY, file) => {
      const starting = startTestServer({ env: { AUTHORITY, AUTHORITY_CA_FILE: file() } });
      await expect(starting).rejects.toThrow(/acraiz\.icpbrasil\.gov\.br[^]*6E:0B:FF:06/);
    },
  );
});
