-- Run as a PostgreSQL superuser. See docs/deployment.md.
CREATE ROLE lintel LOGIN;
CREATE DATABASE lintel OWNER lintel ENCODING 'UTF8' TEMPLATE template0;

-- By default PostgreSQL logs a failed statement and the conflicting row, which hold personal data.
ALTER ROLE lintel SET log_min_error_statement = panic;
ALTER ROLE lintel SET log_error_verbosity = terse;
