import { employeeResource } from '@firmstead/domain/hr/employees';
import { employeeRepository } from './employees.repository.js';
import { createEmployee, updateEmployeeRecord } from './employees.service.js';

export const employeeRoutes = [
    {
        method: 'GET',
        path: '/employees',
        permission: 'employees.read',
        schema: employeeResource.querySchema,
        handle: employeeRepository.listRecords,
    },
    {
        method: 'GET',
        path: '/employees/:id',
        permission: 'employees.read',
        load: employeeRepository.getRecord,
    },
    {
        method: 'POST',
        path: '/employees',
        permission: 'employees.create',
        schema: employeeResource.createSchema,
        handle: createEmployee,
        status: 201,
    },
    {
        method: 'PATCH',
        path: '/employees/:id',
        permission: 'employees.update',
        schema: employeeResource.updateSchema,
        load: employeeRepository.getRecord,
        handle: updateEmployeeRecord,
    },
    {
        method: 'DELETE',
        path: '/employees/:id',
        permission: 'employees.delete',
        load: employeeRepository.getRecord,
        handle: employeeRepository.deleteRecord,
    },
];
