-- A role belongs to the whole PostgreSQL server, so it may be there already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'hr') then
    create role hr;
  end if;
exception when duplicate_object or unique_violation then
  -- Another database's migration made it at the same moment.
end $$;

revoke all on schema public from public;
revoke all on all routines in schema public from public;
grant usage on schema public to hr, current_user;

grant select on all tables in schema public to hr;
grant execute on all routines in schema public to hr;

-- HR reads punches through punch_log, which names the site and hides the spot.
revoke select on punches from hr;

grant insert, update, delete on sites, employee_sites, holidays, leave_types, leave_balances to hr;
grant delete,
  insert (id, name, email, timezone, manager_id, is_manager, active, language),
  update (name, email, timezone, manager_id, is_manager, active, language)
on employees to hr;
grant delete,
  insert (id, employee_id, site_id, date, start_time, end_time),
  update (employee_id, site_id, date, start_time, end_time)
on shift_assignments to hr;
grant insert on employee_file, shift_file, balance_file to hr;
