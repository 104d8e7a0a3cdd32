// An SMTP server on loopback that keeps what it receives.
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Call once at the top of a test file. Each of `deliveries` is { recipients, source }. */
export const setUpSmtpServer = () => {
    const mailbox = { deliveries: [] };
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData: async (stream, session, acceptMail) => {
            const recipients = session.envelope.rcptTo.map(({ address }) => address);
            mailbox.deliveries.push({ recipients, source: await text(stream) });
            acceptMail();
        },
    });

    beforeAll(async () => {
        const listener = smtpServer.listen(0, '127.0.0.1');
        await once(listener, 'listening');
        mailbox.url = `smtp://127.0.0.1:${listener.address().port}`;
    });
    afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));
    return mailbox;
};
