import { readConfig } from './config.js';

const ENVIRONMENT = {
    DATABASE_URL: 'postgres://firmstead@db.example/firmstead',
    SMTP_URL: 'smtps://mail.example',
    MAIL_FROM: 'Firmstead <mail@firmstead.example>',
    PUBLIC_URL: 'https://firmstead.example/',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(
        new RegExp(`^${name} must`),
    );
});

test.each([...Object.keys(ENVIRONMENT), 'PORT'])('names %s when it is invalid', (name) => {
    expect(() => readConfig({ ...ENVIRONMENT, [name]: 'invalid' })).toThrow(
        new RegExp(`^${name} must`),
    );
});

test('removes the trailing slash of PUBLIC_URL', () => {
    expect(readConfig(ENVIRONMENT).publicUrl).toBe('https://firmstead.example');
});
