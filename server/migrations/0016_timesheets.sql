-- Minutes come from the segments that the server stored, so they equal the app's.

-- A row for each day of approved leave, so that asking for a date reads no other.
create table private.leave_days (
  employee_id uuid not null,
  date date not null,
  request_id uuid not null,
  half_day boolean not null,
  primary key (employee_id, date, request_id)
);

create function private.list_leave_days() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.leave_days
  where employee_id = old.employee_id and date = any (old.charged_dates) and request_id = old.id;
  insert into private.leave_days
  select new.employee_id, unnest(new.charged_dates), new.id, new.half_day where new.status = 'approved';
  return null;
end $$;
create trigger list_days after insert or update or delete on leave_requests
for each row execute function private.list_leave_days();

-- Work on a full day of leave is in doubt until HR has reviewed its clock-in.
-- Here and below, `offset 0` keeps a look-up from becoming a hash of everyone's leave.
create view private.reviewed_segments as
select s.*, case
  when s.status = 'counted' and exists (
    select from private.leave_days where employee_id = s.employee_id and date = s.date and not half_day offset 0)
  then (select outcome from punch_reviews where punch_id = s.in_punch_id) is null
  else false
end as on_leave,
s.status = 'unfinished' or (s.status = 'open' and s.starts_at < now() - interval '16 hours') as unfinished
from segments s;

-- Lateness and absence follow the rota and the clock, which change without the
-- server, so they are read here. A test holds this equal to the team board's.
create view private.turnout as
select shift.employee_id, shift.date,
  (extract(epoch from shift.ends_at - shift.starts_at) / 60)::integer as minutes,
  case when arrival.delay > 5 and not excuse.stands then arrival.delay else 0 end as late_minutes,
  arrival.delay is null and shift.ends_at <= now() and not excuse.stands as absent
from shift_assignments shift,
lateral (
  select floor(extract(epoch from min(s.starts_at) - shift.starts_at) / 60)::integer as delay
  from (
    select starts_at, ends_at, status from segments
    where employee_id = shift.employee_id and date between shift.date - 1 and shift.date + 1
    union all
    select starts_at, ends_at, status from segments where employee_id = shift.employee_id and overlong
  ) s
  where s.status in ('counted', 'open') and s.starts_at < shift.ends_at
    and coalesce(s.ends_at, least(now(), s.starts_at + interval '16 hours')) > shift.starts_at
) arrival,
lateral (
  select exists (select from holidays where date = shift.date) or exists (
    -- By its whole range, since a shift may be scheduled after the leave was charged.
    select from leave_requests
    where employee_id = shift.employee_id and status = 'approved' and shift.date between start_date and end_date offset 0
  ) as stands
) excuse;

-- One row for each thing that a timesheet adds up.
create view private.timesheet_facts as
select employee_id, date,
  0 as scheduled,
  case when held or on_leave then 0 else minutes end as worked,
  minutes as total,
  break_minutes as breaks,
  0 as late,
  0 as absent,
  0.0 as leave_days,
  unfinished,
  0 as pending_corrections,
  false as corrected
from private.reviewed_segments
union all
select employee_id, date, minutes, 0, 0, 0, late_minutes, minutes * absent::integer, 0.0, false, 0, false
from private.turnout
union all
select employee_id, date, 0, 0, 0, 0, 0, 0, case when half_day then 0.5 else 1.0 end, false, 0, false
from private.leave_days
union all
select employee_id, coalesce(for_date, (created_at at time zone 'UTC')::date), 0, 0, 0, 0, 0, 0, 0.0, false, 1, false
from general_requests where status = 'pending' and type = 'attendance_correction'
union all
select employee_id, date, 0, 0, 0, 0, 0, 0, 0.0, false, 0, true
from private.days where corrected;

create view daily_timesheet as
select day.date, e.name as employee, e.email,
  day.scheduled_minutes, day.worked_minutes, day.held_minutes, day.break_minutes, day.late_minutes, day.absent_minutes,
  day.leave_days, day.unfinished, day.pending_corrections, day.corrected,
  e.id as employee_id, e.manager_id
from employees e,
lateral (
  select date,
    sum(scheduled)::integer as scheduled_minutes,
    sum(worked)::integer as worked_minutes,
    sum(total)::integer - sum(worked)::integer as held_minutes,
    sum(breaks)::integer as break_minutes,
    sum(late)::integer as late_minutes,
    sum(absent)::integer as absent_minutes,
    sum(leave_days) as leave_days,
    bool_or(unfinished) as unfinished,
    sum(pending_corrections)::integer as pending_corrections,
    bool_or(corrected) as corrected
  from private.timesheet_facts where employee_id = e.id
  group by date
) day;

-- A table, so that asking for one month reads that month alone.
create table private.months (month text primary key, first_day date not null, last_day date not null);
insert into private.months
select to_char(first, 'YYYY-MM'), first, first + interval '1 month - 1 day'
from generate_series(timestamp '2000-01-01', '2099-12-01', '1 month') first;
analyze private.months;

create index on shift_assignments (date);

create view monthly_timesheet as
select m.month, e.name as employee, e.email, sums.*, e.id as employee_id, e.manager_id
from private.months m, employees e,
lateral (
  select
    sum(scheduled)::integer as scheduled_minutes,
    sum(worked)::integer as worked_minutes,
    sum(total)::integer - sum(worked)::integer as held_minutes,
    sum(breaks)::integer as break_minutes,
    sum(late)::integer as late_minutes,
    sum(absent)::integer as absent_minutes,
    sum(leave_days) as leave_days,
    count(distinct date) filter (where unfinished)::integer as unfinished_days,
    sum(pending_corrections)::integer as pending_corrections
  from private.timesheet_facts where employee_id = e.id and date between m.first_day and m.last_day
  having count(*) > 0
) sums
where m.last_day >= least((select min(date) from segments), (select min(date) from shift_assignments))
  and m.first_day <= greatest((select max(date) from segments), (select max(date) from shift_assignments), current_date) + 366;

-- Compiling these views to machine code takes far longer than running them.
do $$
begin
  execute format('alter database %I set jit = off', current_database());
end $$;
