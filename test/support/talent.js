// Creates recruiting and training records through the API.
import { createTestEmployee, readBody } from './clients.js';

const ONE_PIXEL_PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC',
    'base64',
);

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

/** Makes the camera of `device` resolve to a PNG file. */
export const setCameraPhoto = async (device) => {
    const uri = await device.files.writeCacheFile('camera-output', ONE_PIXEL_PNG);
    const file = { uri, name: 'Photo.png', type: 'image/png', size: ONE_PIXEL_PNG.length };
    device.camera.takePhoto = async () => ({ status: 'picked', file });
};
