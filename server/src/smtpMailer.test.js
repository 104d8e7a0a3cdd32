import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './smtpMailer.js';

const deliverMail = async (mail) => {
    const delivery = {};
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: async (stream, session, acceptMail) => {
            delivery.recipients = session.envelope.rcptTo.map(({ address }) => address);
            delivery.source = await text(stream);
            acceptMail();
        },
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
    await createSmtpMailer({ smtpUrl, mailFrom: 'mail@firmstead.example' }).sendMail(mail);
    await new Promise((resolve) => smtpServer.close(resolve));
    return delivery;
};

test('delivers a mail over SMTP', async () => {
    const delivery = await deliverMail({
        to: 'nadia@example.com',
        subject: 'Sign in',
        text: 'ABCD',
    });

    expect(delivery).toEqual({
        recipients: ['nadia@example.com'],
        source: expect.stringContaining('ABCD'),
    });
});

test('a line break in the subject adds no header', async () => {
    const subject = 'Join us\r\nBcc: other@example.com';

    const delivery = await deliverMail({ to: 'nadia@example.com', subject, text: 'Hello' });

    expect(delivery.source).not.toMatch(/^Bcc:/m);
});
