// The user's words for a failed request or write.

const MESSAGES_BY_CODE = {
    offline: 'Can’t reach Firmstead. Check your connection and try again.',
    timeout: 'Firmstead took too long to answer. It’s safe to try again.',
    unsent_changes: 'Your changes to this haven’t been sent yet. Try again once they have.',
    dependency_failed: 'It relies on another change that wasn’t saved.',
    idempotency_key_reused:
        'Your earlier attempt went through, so this one wasn’t saved. Check it before you send another.',
    storage_full: 'This device is out of storage, so nothing was saved. Free some and try again.',
    device_error: 'Something went wrong on this device. Try again.',
    not_a_member: 'You’re no longer a member of this firm.',
};

const MESSAGES_BY_STATUS = {
    403: 'Your role doesn’t allow this. Ask an admin if you need it.',
    404: 'This no longer exists. Someone may have deleted it.',
    409: 'Someone else changed this.',
    413: 'This is too large to send.',
    422: 'Firmstead didn’t accept this. Check it and try again.',
    429: 'Too many attempts. Wait a few minutes and try again.',
};

export const describeRequestError = ({ code, status, fieldErrors }) =>
    Object.values(fieldErrors)[0] ??
    MESSAGES_BY_CODE[code] ??
    MESSAGES_BY_STATUS[status] ??
    'Something went wrong on our side. Try again in a moment.';
