-- Creates the login of DEFAULT_DATABASE_URL unless it exists. For development machines only.
SELECT 'CREATE ROLE sunpatch_dev LOGIN CREATEDB PASSWORD ''sunpatch_dev'''
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'sunpatch_dev') \gexec
