// Tells a database that cannot be reached from a statement that failed.
import pg from 'pg';

import { DatabaseUnavailableError } from '../errors.js';

// SQLSTATE classes: connection exception, insufficient resources, and shutdown.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P)/;

// pg reports a socket failure or a pool timeout as one of Node's base error types.
const SOCKET_ERROR_NAMES = ['Error', 'AggregateError'];

const isConnectionError = (error) =>
    error instanceof pg.DatabaseError
        ? error.severity === 'FATAL' || UNAVAILABLE_CODE_PATTERN.test(error.code)
        : SOCKET_ERROR_NAMES.includes(error.name);

/** A `catch` handler for a call to pg. */
export const throwDatabaseError = (error) => {
    throw isConnectionError(error) ? new DatabaseUnavailableError(error) : error;
};
