-- ANALYZE copies a sample of each column into pg_statistic, where positions would outlive their pings. Setting a
-- column's type drops the sample that it has already.
alter table pings alter lat type float8, alter lng type float8;
alter table pings alter lat set statistics 0, alter lng set statistics 0;
