import nodemailer from 'nodemailer';

// Below the app's 15 s request timeout, so that a slow SMTP server is reported as such.
const SMTP_TIMEOUT_MS = 10_000;

export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
    const url = new URL(smtpUrl);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, SMTP_TIMEOUT_MS);
    }
    const transport = nodemailer.createTransport(url.href);
    return {
        sendMail: ({ to, subject, text }) =>
            transport.sendMail({ from: mailFrom, to, subject, text }),
    };
};
