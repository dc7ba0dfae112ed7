import { once } from 'node:events';
import { existsSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pino from 'pino';
import { signUp, signUpWithCompany, succeeded } from '../../../../testing/apiClient.js';
import { linkMailedTo } from '../../../../testing/members.js';
import { startTestServer } from '../../../../testing/server.js';

/** Just enough SMTP to take a message. It refuses any recipient named "bounce". */
async function startMailSink() {
  const lines = [];
  const sink = net.createServer(socket => {
    let inMessage = false;
    const reply = text => socket.write(`${text}\r\n`);
    reply('220 ready');
    createInterface({ input: socket })
      .on('error', () => {})
      .on('line', line => {
        lines.push(line);
        if (inMessage && line !== '.') return;
        inMessage = line === 'DATA';
        if (line.startsWith('RCPT TO:<bounce')) reply('550 no such user');
        else reply(inMessage ? '354 go on' : '250 ok');
      });
  });
  await once(sink.listen(0, '127.0.0.1'), 'listening');
  return { lines, url: `smtp://127.0.0.1:${sink.address().port}`, close: () => sink.close() };
}

let server, sink;
afterEach(async () => {
  await server.close();
  sink?.close();
});

test('with SMTP set, mail goes to it and not to the folder, and a refusal leaves the link usable', async () => {
  sink = await startMailSink();
  server = await startTestServer({
    env: { SMTP_URL: sink.url, MAIL_FROM: 'Docs <docs@example.com>' },
    log: pino({ level: 'silent' }),
  });
  const { api, company } = await signUpWithCompany(server.url);
  const invite = email =>
    succeeded(api.post(`/companies/${company.id}/invitations`, { email, role: 'operator' }));

  const { link, mailed } = await invite('bia@example.com');
  expect(mailed).toBe(true);
  expect(sink.lines).toEqual(
    expect.arrayContaining(['MAIL FROM:<docs@example.com>', 'RCPT TO:<bia@example.com>']),
  );
  expect(sink.lines.join('\n').replaceAll('=\n', '')).toContain(link);
  expect(await invite('bounce@example.com')).toMatchObject({
    mailed: false,
    link: expect.any(String),
  });
  expect(existsSync(path.join(server.services.settings.DATA_DIR, 'mail'))).toBe(false);
});

test.each([undefined, 'https://docs.example.com'])(
  "with PUBLIC_URL %s, a link ignores the request's Host header",
  async PUBLIC_URL => {
    server = await startTestServer({ env: { PUBLIC_URL, TRUST_PROXY: '1' } });
    const { email } = await signUp(server.url);
    const headers = {
      host: 'other.example',
      'x-forwarded-host': 'other.example',
      'content-type': 'application/json',
    };
    const request = http.request(`${server.url}/auth/reset`, { method: 'POST', headers });
    const [response] = await once(request.end(JSON.stringify({ email })), 'response');
    response.resume();
    expect(new URL(await linkMailedTo(server, email)).origin).toBe(PUBLIC_URL ?? server.url);
  },
);
