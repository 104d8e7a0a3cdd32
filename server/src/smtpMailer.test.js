import { setUpSmtpServer } from '../../test/support/smtpServer.js';
import { createSmtpMailer } from './smtpMailer.js';

const mailbox = setUpSmtpServer();

const deliverMail = async (mail) => {
    await createSmtpMailer({ smtpUrl: mailbox.url, mailFrom: 'mail@firmstead.example' }).sendMail(
        mail,
    );
    return mailbox.deliveries.at(-1);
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
