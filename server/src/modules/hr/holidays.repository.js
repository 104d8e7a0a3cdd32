import sql from 'sql-template-tag';

import { buildWorkCalendar, holidayResource } from '@firmstead/domain/hr/workCalendar';
import { createRepository } from '../../database/createRepository.js';

export const holidayRepository = createRepository({
    resource: holidayResource,
    tableName: 'holidays',
    buildColumns: () => sql`name, date`,
    buildSearchCondition: (pattern) => sql`fold_text(name) LIKE ${pattern}`,
});

export const loadWorkCalendar = async (context) =>
    buildWorkCalendar(context.organization, await holidayRepository.findRecords(context));
