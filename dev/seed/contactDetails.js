export const buildPhone = (random) => `01700 ${random.getInteger(100_000, 999_999)}`;

/** Returns an invented { name, email, phone }. The address is under the reserved .example domain. */
export const buildContactDetails = (name, domainLabel, random) => ({
    name,
    email: `${name.split(' ')[0]}@${domainLabel}.example`.toLowerCase(),
    phone: buildPhone(random),
});
