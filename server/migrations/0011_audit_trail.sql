create table audit_trail (
  id bigint generated always as identity primary key,
  at timestamptz not null default clock_timestamp(),
  who text not null default session_user,
  action text not null,
  subject text not null,
  -- No foreign key: the trail outlives a deleted employee.
  employee_id uuid,
  before jsonb,
  after jsonb
);
create index on audit_trail (employee_id, id);

create function private.keep_rows() returns trigger language plpgsql as $$
begin
  raise exception 'Nothing in % is ever changed or deleted.', tg_table_name;
end $$;

create trigger keep before update or delete or truncate on audit_trail
for each statement execute function private.keep_rows();

create function private.audit_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  -- The server sets these two at sign-in.
  before jsonb := to_jsonb(old) - array['auth_subject', 'language'];
  after jsonb := to_jsonb(new) - array['auth_subject', 'language'];
begin
  if before is distinct from after then
    insert into audit_trail (action, subject, employee_id, before, after)
    values (
      lower(tg_op), tg_table_name,
      (coalesce(after, before) ->> case tg_table_name when 'employees' then 'id' else 'employee_id' end)::uuid,
      before, after
    );
  end if;
  return null;
end $$;

do $$
declare
  name text;
begin
  foreach name in array array[
    'employees', 'sites', 'employee_sites', 'shift_assignments', 'holidays', 'leave_types', 'leave_balances', 'payslips'
  ] loop
    execute format(
      'create trigger audit after insert or update or delete on %I for each row execute function private.audit_change()', name);
  end loop;
end $$;

-- The server names the person in HR whose command it is carrying out. Nobody
-- else can write to these tables, so nobody else can use that setting.
create function private.audit_decision() returns trigger language plpgsql as $$
begin
  insert into audit_trail (who, action, subject, employee_id, before, after)
  values (
    coalesce(
      nullif(current_setting('lerem.hr_user', true), ''),
      (select email from employees where id = case new.status when 'cancelled' then new.employee_id else new.decider_id end),
      session_user
    ),
    new.status, tg_table_name, new.employee_id, to_jsonb(old), to_jsonb(new)
  );
  return null;
end $$;

create trigger audit after update of status on leave_requests
for each row execute function private.audit_decision();
create trigger audit after update of status on general_requests
for each row execute function private.audit_decision();

create function private.audit_review() returns trigger language plpgsql as $$
begin
  insert into audit_trail (who, action, subject, employee_id, before, after)
  values (new.reviewed_by, new.outcome, 'punches', (select employee_id from punches where id = new.punch_id), to_jsonb(old), to_jsonb(new));
  return null;
end $$;

create trigger audit after insert or update on punch_reviews
for each row execute function private.audit_review();

-- Foreign keys refuse these deletions too, but not in words that HR can use.
create function private.keep_history() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'employees' then
    if exists (select from punches where employee_id = old.id)
      or exists (select from payslips where employee_id = old.id)
      or exists (select from leave_requests where old.id in (employee_id, decider_id))
      or exists (select from general_requests where old.id in (employee_id, decider_id)) then
      raise exception '% has punches, requests or payslips, and cannot be deleted. Use deactivate_employee.', old.name;
    elsif exists (select from employees where manager_id = old.id) then
      raise exception '% is still someone''s manager. Give those people another manager first.', old.name;
    end if;
  elsif tg_table_name = 'sites' then
    if exists (select from shift_assignments where site_id = old.id) or exists (select from punches where site_id = old.id) then
      raise exception '"%" has shifts or punches, and cannot be deleted. To close it, delete its rows in employee_sites.', old.name;
    end if;
  elsif exists (select from leave_balances where leave_type_id = old.id) or exists (select from leave_requests where leave_type_id = old.id) then
    raise exception 'That leave type has balances or requests, and cannot be deleted.';
  end if;
  return old;
end $$;

create trigger keep_history before delete on employees for each row execute function private.keep_history();
create trigger keep_history before delete on sites for each row execute function private.keep_history();
create trigger keep_history before delete on leave_types for each row execute function private.keep_history();
