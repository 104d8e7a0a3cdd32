import Share from 'react-native-share';

import { contentsByPath } from '../../test/support/libraries/mockFs';
import { share } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/support/libraries/mockFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
    uri: 'file:///app/Documents/uploads/1',
    name: 'Return.pdf',
    type: 'application/pdf',
};

beforeEach(() => {
    contentsByPath.set('/app/Documents/uploads/1', 'content');
});

test('shares a copy in the cache, under the given name', async () => {
    await share.shareFile(FILE);

    expect(Share.open.mock.lastCall[0].url).toMatch(/^file:\/\/\/app\/Caches\/.+\/Return\.pdf$/);
});

test('resolves when the user dismisses the share sheet', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
        if (failOnCancel) {
            throw new Error('User did not share');
        }
        return { success: false, dismissedAction: true };
    });

    await expect(share.shareFile(FILE)).resolves.toBeUndefined();
});
