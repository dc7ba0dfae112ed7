import { composeKey, keyFields, STATES } from '#core';
import { describeWithOutsideFiles, readOutside } from '../../../../testing/outsideFiles.js';
import { authorizerOf, authorizersToAsk, NATIONAL, realAddress } from './addresses.js';
import { familyOf, SERVICES, soapRequest } from './services.js';

// Addresses are compared as text. Nothing here opens a connection.

test('a key from no known state goes to the shared authorizer, which will refuse it', () => {
  expect(authorizersToAsk(`99${composeKey({ number: 1 }).slice(2)}`)).toEqual(['SVRS']);
});

describeWithOutsideFiles('the published list of services', () => {
  const published = () => JSON.parse(readOutside('authority/endpoints.json'));
  const MODES = ['production', 'homologation'];

  test.each(['55', '65', '57', '67'])(
    'agrees on model %s, for every state and emission type',
    model => {
      const { familyByModel, authorizerByUf, consultAuthorizerByTpEmis, urls } = published();
      const network = familyByModel[model];
      const services = SERVICES[familyOf(model)];
      for (const uf of STATES) {
        for (const emissionType of '123456789') {
          const key = composeKey({ uf, model, emissionType, number: 1 });
          const usual = authorizerByUf[network][uf];
          const [authorizer] = authorizersToAsk(key);
          expect(authorizerOf(keyFields(key))).toBe(usual);
          expect(authorizer).toBe(consultAuthorizerByTpEmis[network]?.[emissionType] ?? usual);
          for (const mode of MODES) {
            for (const [purpose, url] of Object.entries(urls[network][authorizer][mode])) {
              expect(realAddress(mode, { model, authorizer, service: services[purpose][0] })).toBe(
                url,
              );
            }
          }
        }
      }
    },
  );

  test.each(['nfe', 'cte'])('agrees on the national addresses and the actions of %s', family => {
    const { urls, services } = published();
    for (const mode of MODES) {
      for (const [purpose, url] of Object.entries(urls[family].AN[mode])) {
        const [service] = SERVICES[family][purpose];
        expect(realAddress(mode, { authorizer: NATIONAL, service })).toBe(url);
      }
    }
    for (const [purpose, { action, namespace }] of Object.entries(services[family])) {
      const { contentType, body } = soapRequest(family, purpose, '');
      expect(contentType).toContain(`action="${action}"`);
      expect(body).toContain(`xmlns="${namespace}"`);
    }
  });
});
