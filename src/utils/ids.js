import { v7 } from 'uuid';

export const createId = (device) => v7({ random: device.random.getRandomBytes(16) });
