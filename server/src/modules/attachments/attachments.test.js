import sharp from 'sharp';

import { MAX_ATTACHMENT_BYTES } from '@firmstead/domain/attachments/attachments';
import { createObligation } from '../../../../test/support/accounting.js';
import {
    createAttachment,
    PDF_CONTENT,
    postAttachment,
} from '../../../../test/support/attachments.js';
import {
    createTestMember,
    createTestOrganization,
    readBody,
} from '../../../../test/support/clients.js';
import { setUpTestApi } from '../../../../test/support/testApi.js';

const api = setUpTestApi();
let admin;

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

const getContent = (client, attachment) => client.get(`/attachments/${attachment.id}/content`);

const getDownloadStatus = async (client, attachment) =>
    (await getContent(client, attachment)).status;

// EXIF orientation 6 displays the 40 × 20 pixels rotated by 90 degrees.
const createRotatedPhoto = () =>
    sharp({ create: { width: 40, height: 20, channels: 3, background: 'white' } })
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '23/1 48/1 37/1' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();

const uploadAndReadMetadata = async (content) => {
    const attachment = await createAttachment(admin, { content });
    return sharp(await readBody(getContent(admin, attachment))).metadata();
};

describe('upload', () => {
    test('takes the type and the extension from the content', async () => {
        const attachment = await createAttachment(admin, { name: 'Déclaration.html' });

        expect(attachment).toMatchObject({
            name: 'Déclaration.pdf',
            contentType: 'application/pdf',
        });
    });

    test.each([
        ['HTML', '<script>alert(1)</script>'],
        ['empty', ''],
    ])('returns 422 for %s content named .pdf', async (_, text) => {
        const response = await postAttachment(admin, { content: Buffer.from(text) });

        expect(response.status).toBe(422);
        expect(response.body.error.code).toBe('unsupported_file_type');
    });

    test('returns 422 for a truncated image', async () => {
        const content = (await createRotatedPhoto()).subarray(0, 60);

        const response = await postAttachment(admin, { content });

        expect(response.body.error.code).toBe('unreadable_file');
    });

    test('returns 422 without a file', async () => {
        const response = await admin.post('/attachments').field('ownerResource', 'obligations');

        expect(response.body.error.fieldErrors).toEqual({ file: 'Choose a file.' });
    });

    test('returns 413 above the size limit', async () => {
        const content = Buffer.concat([PDF_CONTENT], MAX_ATTACHMENT_BYTES + 1);

        expect((await postAttachment(admin, { content })).status).toBe(413);
    });

    test('removes EXIF from a photo', async () => {
        const metadata = await uploadAndReadMetadata(await createRotatedPhoto());

        expect(metadata.exif).toBeUndefined();
    });

    test('applies the EXIF orientation to the pixels', async () => {
        const metadata = await uploadAndReadMetadata(await createRotatedPhoto());

        expect(metadata).toMatchObject({ width: 20, height: 40 });
    });
});

describe.each([
    ['accountant', 'candidates'],
    ['talent', 'obligations'],
])('role %s and ownerResource %s', (role, ownerResource) => {
    let member;

    beforeEach(async () => {
        member = await createTestMember(admin, { role });
    });

    test('upload returns 403', async () => {
        expect((await postAttachment(member, { ownerResource })).status).toBe(403);
    });

    test('download returns 403', async () => {
        const attachment = await createAttachment(admin, { ownerResource });

        expect(await getDownloadStatus(member, attachment)).toBe(403);
    });

    test('the list omits the attachment', async () => {
        await createAttachment(admin, { ownerResource });

        expect((await readBody(member.get('/attachments'))).items).toEqual([]);
    });
});

test('download returns 404 in another organization', async () => {
    const attachment = await createAttachment(admin);

    expect(await getDownloadStatus(await createTestOrganization(api), attachment)).toBe(404);
});

describe('a linked attachment', () => {
    let attachment;
    let obligation;

    beforeEach(async () => {
        attachment = await createAttachment(admin);
        obligation = await createObligation(admin, { attachmentId: attachment.id });
    });

    const patchObligation = (changes) => admin.patch(`/obligations/${obligation.id}`, changes);

    test('is served at the owner’s fileUrl', async () => {
        expect(await readBody(admin.get(obligation.fileUrl))).toEqual(PDF_CONTENT);
    });

    test('is kept when another field changes', async () => {
        await patchObligation({ title: 'Renamed' });

        expect(await getDownloadStatus(admin, attachment)).toBe(200);
    });

    test('is deleted when it is replaced', async () => {
        await patchObligation({ attachmentId: (await createAttachment(admin)).id });

        expect(await getDownloadStatus(admin, attachment)).toBe(404);
    });

    test('is deleted when attachmentId is set to null', async () => {
        await patchObligation({ attachmentId: null });

        expect(await getDownloadStatus(admin, attachment)).toBe(404);
    });

    test('is deleted with its owner', async () => {
        await admin.delete(`/obligations/${obligation.id}`);

        expect(await getDownloadStatus(admin, attachment)).toBe(404);
    });

    test('cannot be linked to a second record', async () => {
        const { id } = await createObligation(admin);

        const response = await admin.patch(`/obligations/${id}`, { attachmentId: attachment.id });

        expect(response.body.error.code).toBe('invalid_reference');
    });

    test('cannot be replaced by an upload for another ownerResource', async () => {
        const resume = await createAttachment(admin, { ownerResource: 'candidates' });

        const response = await patchObligation({ attachmentId: resume.id });

        expect(response.body.error.code).toBe('invalid_reference');
    });
});

test('an upload deletes only the attachments that stayed unlinked for 30 days', async () => {
    api.setNow('2026-01-01T00:00:00Z');
    await createAttachment(admin, { name: 'Expired.pdf' });
    const { id } = await createAttachment(admin, { name: 'Linked.pdf' });
    await createObligation(admin, { attachmentId: id });
    api.setNow('2026-01-20T00:00:00Z');
    await createAttachment(admin, { name: 'Recent.pdf' });
    api.setNow('2026-02-01T00:00:00Z');

    await createAttachment(admin, { name: 'New.pdf' });

    const { items } = await readBody(admin.get('/attachments'));
    expect(items.map(({ name }) => name)).toEqual(['New.pdf', 'Recent.pdf', 'Linked.pdf']);
});
