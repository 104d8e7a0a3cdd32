import { fireEvent, screen } from '@testing-library/react-native';

import {
    createTestEmployee,
    createTestMember,
    createTestOrganization,
    readBody,
} from '../../../test/support/clients';
import {
    createAssignment,
    createCandidate,
    createCourse,
    setCameraPhoto,
} from '../../../test/support/talent';
import { setUpTestApi } from '../../../test/support/testApi';
import {
    fillFields,
    launchApp,
    pickDateOrTime,
    pressButtons,
    pressLink,
} from '../../../test/support/testApp';

const api = setUpTestApi();
let admin;

const openCandidate = async () => {
    await createCandidate(admin, { name: 'Tania Haque' });
    const device = await launchApp(admin);
    await pressButtons('Talent', 'Candidates', /Tania Haque/);
    return device;
};

beforeEach(async () => {
    admin = await createTestOrganization(api);
});

test('a denied camera permission says how to allow it', async () => {
    const device = await openCandidate();
    device.camera.takePhoto = async () => ({ status: 'denied' });

    await pressButtons('Take photo');

    expect(await screen.findByText(/Allow Firmstead to use the camera/)).toBeOnTheScreen();
});

test('an uploaded résumé photo opens in the viewer', async () => {
    await setCameraPhoto(await openCandidate());

    await pressButtons('Take photo', /\d KB/);

    expect(await screen.findByLabelText('Photo.png')).toHaveProp('source', {
        uri: 'file:///cache/Photo.png',
    });
});

test('assigns a course to several employees with one due date', async () => {
    await createCourse(admin);
    await createTestEmployee(admin, { name: 'Arif' });
    await createTestEmployee(admin, { name: 'Maya' });
    await launchApp(admin);
    await pressButtons('Talent', 'Training', /First aid/, 'Assign to employees', 'Employees');
    await screen.findByText('Maya');

    await pressLink('Select all');
    await pressButtons('Done');
    await pickDateOrTime('Due date', '2030-03-01');
    await pressButtons('Assign');
    await screen.findByText('Assigned to 2 employees');

    const { items } = await readBody(admin.get('/assignments'));
    expect(items).toMatchObject([{ due: '2030-03-01' }, { due: '2030-03-01' }]);
});

test("completing an assignment updates the course's progress", async () => {
    await createAssignment(admin);
    await launchApp(admin);

    await pressButtons('Talent', 'Training', /First aid/, 'Mark Arif Hasan complete');

    expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
});

test('completes a second assignment while the first is being sent', async () => {
    const { courseId } = await createAssignment(admin);
    const colleague = await createTestEmployee(admin, { name: 'Maya Noor' });
    await createAssignment(admin, { courseId, employeeId: colleague.id });
    await launchApp(admin);
    await pressButtons('Talent', 'Training', /First aid/);

    const buttons = await screen.findAllByRole('button', { name: /^Mark .+ complete$/ });
    buttons.forEach((button) => fireEvent.press(button));

    expect(await screen.findByRole('progressbar', { value: { now: 100 } })).toBeOnTheScreen();
});

test('an opening added from the candidate form takes its title from the search', async () => {
    await launchApp(admin);
    await pressButtons('Talent', 'Candidates', 'Add candidate', 'Opening');

    await fillFields({ Search: 'Welder' });
    await pressButtons('Add opening');

    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Welder');
});

test('an employee sees their overdue training under My work', async () => {
    const { employeeId } = await createAssignment(admin, { due: '2020-06-01' });
    await launchApp(await createTestMember(admin, { role: 'employee', employeeId }));

    await pressButtons('My work', 'Training');

    expect(await screen.findByText('First aid')).toBeOnTheScreen();
    expect(screen.getByLabelText('Status: Overdue')).toBeOnTheScreen();
});

describe('the talent role', () => {
    const launchAsTalent = async () => launchApp(await createTestMember(admin, { role: 'talent' }));

    test('opens the directory entry of a hired candidate', async () => {
        await createCandidate(admin, { name: 'Tania Haque', stage: 'hired' });
        await launchAsTalent();

        await pressButtons('Talent', 'Candidates', /Tania Haque/, /Employee record/);

        expect(await screen.findByText('Surveyor · Projects')).toBeOnTheScreen();
    });

    test('assigns a course from a directory entry', async () => {
        await createCourse(admin);
        const employee = await createTestEmployee(admin, { name: 'Maya Noor' });
        await launchAsTalent();
        await pressButtons('Talent', 'Employees', /Maya Noor/);

        await pressLink('Assign course');
        await pressButtons('Course', 'First aid', 'Save');
        await screen.findByText('Assignment saved');

        const { items } = await readBody(admin.get('/assignments'));
        expect(items).toMatchObject([{ employeeId: employee.id, courseTitle: 'First aid' }]);
    });
});
