/** The login that create-login.sql creates. Tests use it unless `DATABASE_URL` is set. */
export const DEFAULT_DATABASE_URL = 'postgres://sunpatch_dev:sunpatch_dev@127.0.0.1:5432/postgres';
