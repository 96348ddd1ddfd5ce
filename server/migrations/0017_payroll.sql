create table closed_months (
  month text primary key references private.months,
  closed_by text not null default session_user,
  closed_at timestamptz not null default now()
);

-- A month's own row has paid_with = month. Any other row is an adjustment to
-- it that a later payroll paid.
create table paid_timesheets (
  employee_id uuid not null references employees,
  month text not null references closed_months,
  paid_with text not null references closed_months,
  scheduled_minutes integer not null,
  worked_minutes integer not null,
  held_minutes integer not null,
  break_minutes integer not null,
  late_minutes integer not null,
  absent_minutes integer not null,
  leave_days numeric not null,
  unfinished_days integer not null default 0,
  pending_corrections integer not null default 0,
  primary key (employee_id, month, paid_with)
);
create index on paid_timesheets (paid_with);

create trigger keep before update or delete or truncate on closed_months
for each statement execute function private.keep_rows();
create trigger keep before update or delete or truncate on paid_timesheets
for each statement execute function private.keep_rows();

create view adjustments as
select closed.month, e.name as employee, e.email, change.*, e.id as employee_id, e.manager_id
from closed_months closed, employees e,
lateral (
  select
    sum(sign * scheduled_minutes)::integer as scheduled_minutes,
    sum(sign * worked_minutes)::integer as worked_minutes,
    sum(sign * held_minutes)::integer as held_minutes,
    sum(sign * break_minutes)::integer as break_minutes,
    sum(sign * late_minutes)::integer as late_minutes,
    sum(sign * absent_minutes)::integer as absent_minutes,
    sum(sign * leave_days) as leave_days
  from (
    select 1 as sign, scheduled_minutes, worked_minutes, held_minutes, break_minutes, late_minutes, absent_minutes, leave_days
    from monthly_timesheet where (employee_id, month) = (e.id, closed.month)
    union all
    select -1, scheduled_minutes, worked_minutes, held_minutes, break_minutes, late_minutes, absent_minutes, leave_days
    from paid_timesheets where (employee_id, month) = (e.id, closed.month)
  ) sides
) change
where (scheduled_minutes, worked_minutes, held_minutes, break_minutes, late_minutes, absent_minutes, leave_days) <> (0, 0, 0, 0, 0, 0, 0);

create function close_month(month text) returns text
language plpgsql security definer set search_path = public, pg_temp set jit = off as $$
#variable_conflict use_column
declare
  closing text := private.read_month(close_month.month);
begin
  -- Two payrolls closed at once would each pay the same adjustments.
  lock table closed_months in exclusive mode;
  if exists (select from closed_months where month = closing) then
    raise exception '% is closed already. What has changed since is in the adjustments view.', closing;
  elsif (select first_day from private.months where month = closing) > current_date then
    raise exception '% has not begun yet.', closing;
  end if;

  -- One statement, so that the month itself is not yet among the adjustments.
  with closed as (insert into closed_months (month) values (closing))
  insert into paid_timesheets
  select employee_id, month, closing, scheduled_minutes, worked_minutes, held_minutes, break_minutes,
    late_minutes, absent_minutes, leave_days, unfinished_days, pending_corrections
  from monthly_timesheet where month = closing
  union all
  select employee_id, month, closing, scheduled_minutes, worked_minutes, held_minutes, break_minutes,
    late_minutes, absent_minutes, leave_days, 0, 0
  from adjustments;

  return (
    select format('Closed %s for %s, with %s to earlier months. Held and not paid: %s.', closing,
      private.counted(count(*) filter (where month = closing), 'employee'),
      private.counted(count(*) filter (where month <> closing), 'adjustment'),
      private.counted(coalesce(sum(held_minutes) filter (where month = closing), 0), 'minute'))
    from paid_timesheets where paid_with = closing
  ) || case when closing = to_char(current_date, 'YYYY-MM')
    then ' The month has not ended, so the rest of it will come as an adjustment.' else '' end;
end $$;

-- A spreadsheet runs a cell that starts with one of these signs. In some
-- regions a semicolon starts a new cell as well.
create function as_cell(value text) returns text
language sql immutable parallel safe
return regexp_replace(value, '(^|[;\t\r\n])([\s"]*[-=+@＝＋－＠])', '\1''\2', 'g');

-- The first heading starts with a byte-order mark, by which Excel knows UTF-8.
create view private.payroll_export as
select paid.paid_with as U&"\FEFFpayroll_month",
  case when paid.month = paid.paid_with then 'timesheet' else 'adjustment' end as line,
  paid.month as for_month, as_cell(e.name) as employee, as_cell(e.email) as email,
  scheduled_minutes, worked_minutes, held_minutes, break_minutes, late_minutes, absent_minutes,
  leave_days, unfinished_days, pending_corrections
from paid_timesheets paid join employees e on e.id = paid.employee_id;

create function payroll(month text) returns setof private.payroll_export
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  wanted text := private.read_month(month);
begin
  if not exists (select from closed_months closed where closed.month = wanted) then
    raise exception '% is not closed yet. Check it in monthly_timesheet, then use close_month.', wanted;
  end if;
  return query select * from private.payroll_export
  where U&"\FEFFpayroll_month" = wanted order by employee, email, for_month desc;
end $$;
