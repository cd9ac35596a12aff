import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/test-server';

test('the code goes by SMTP, and a mail server that was down has cost no code', async () => {
  const mails = [];
  let down = true;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_, done) => done(down ? new Error('Closed for works') : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, LOG_LEVEL: 'silent' };
  const { anonymous, codeFor } = await startTestServer({ env });
  const email = 'camille@example.org';

  for (let attempt = 0; attempt < 7; attempt++) {
    const { status, body } = await anonymous.attempt('POST', '/auth/code', { email });
    expect([status, body.error.code]).toEqual([503, 'mail_failed']);
  }
  down = false;
  await anonymous.post('/auth/code', { email, language: 'en' });

  expect(mails).toMatchObject([{ to: email }]);
  expect(codeFor(email)).toBeUndefined();
  const [, code] = /sign-in code is (\d{6})/.exec(mails[0].source);
  expect((await anonymous.post('/auth/session', { email, code })).profile.email).toBe(email);
});

// Only Linux answers on 127.0.0.2, which stands for another machine.
test.runIf(process.platform === 'linux').each([
  ['', []],
  ['?requireTLS=false', ['secret']],
])('with "%s", a mail server without TLS is sent the passwords %j', async (query, expected) => {
  const passwords = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ password }, _, done) {
      passwords.push(password);
      done(new Error('Refused'));
    },
  });
  await once(smtp.listen(0, '127.0.0.2'), 'listening');
  onTestFinished(() => smtp.close());
  const url = `smtp://coop:secret@127.0.0.2:${smtp.server.address().port}${query}`;
  const { anonymous } = await startTestServer({ env: { SMTP_URL: url, LOG_LEVEL: 'silent' } });

  const { status } = await anonymous.attempt('POST', '/auth/code', { email: 'anne@example.org' });
  expect([status, passwords]).toEqual([503, expected]);
});
