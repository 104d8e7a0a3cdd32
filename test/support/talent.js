// Creates recruiting and training records through the API.
import { createTestEmployee, readBody } from './clients.js';

export const createOpening = (client, fields) =>
    readBody(client.post('/openings', { title: 'Surveyor', department: 'Projects', ...fields }));

export const createCandidate = async (client, fields = {}) => {
    const openingId = fields.openingId ?? (await createOpening(client)).id;
    return readBody(client.post('/candidates', { name: 'Tania Haque', ...fields, openingId }));
};

export const createCourse = (client, fields) =>
    readBody(client.post('/courses', { title: 'First aid', hours: 7.5, ...fields }));

export const createAssignment = async (admin, fields = {}) => {
    const courseId = fields.courseId ?? (await createCourse(admin)).id;
    const employeeId = fields.employeeId ?? (await createTestEmployee(admin)).id;
    return readBody(admin.post('/assignments', { ...fields, courseId, employeeId }));
};
