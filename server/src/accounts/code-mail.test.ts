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
