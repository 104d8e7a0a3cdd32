// Each attachment also needs the read or update permission of its `ownerResource`.
export const attachmentPermissions = {
    'attachments.read': ['accountant', 'talent', 'executive'],
    'attachments.create': ['accountant', 'talent'],
};
