-- Counts the changes to an employee's punches, so that a punch or a point can be
-- judged with no lock held, and saved only if nothing has changed meanwhile.
create table private.punch_versions (
  employee_id uuid primary key,
  version integer not null
) with (fillfactor = 50);

-- Held, until the transaction ends, by whatever writes an employee's records.
create function private.lock_employee(employee text) returns void
language sql return pg_advisory_xact_lock(hashtextextended(employee, 0));

-- Writes punches and all that they change, in one round trip. It is a function
-- so that each statement sees what was committed during the wait for the lock.
create function private.save_punches(
  employee uuid,
  judged_version integer,
  new_punches json,
  new_segments json,
  new_days json,
  new_states json,
  gone_in_punch_ids uuid[],
  gone_dates date[],
  gone_state_times timestamptz[],
  made_private tstzrange[]
) returns boolean language plpgsql as $$
declare
  stretch tstzrange;
begin
  perform private.lock_employee(employee::text);
  insert into private.punch_versions as stored values (employee, 1)
  on conflict (employee_id) do update set version = stored.version + 1
  where stored.version = judged_version or judged_version is null;
  if not found then
    return false;
  end if;

  if gone_in_punch_ids <> '{}' or gone_dates <> '{}' or gone_state_times <> '{}' then
    delete from segments where employee_id = employee and in_punch_id = any (gone_in_punch_ids);
    delete from private.days where employee_id = employee and date = any (gone_dates);
    delete from private.shift_states where employee_id = employee and since = any (gone_state_times);
  end if;

  insert into punches select * from json_populate_recordset(null::punches, new_punches);

  if new_segments::text <> '[]' then
    insert into segments select * from json_populate_recordset(null::segments, new_segments)
    on conflict (employee_id, date, in_punch_id) do update set
      timezone = excluded.timezone, out_punch_id = excluded.out_punch_id, ends_at = excluded.ends_at,
      status = excluded.status, minutes = excluded.minutes, break_minutes = excluded.break_minutes,
      held = excluded.held, overlong = excluded.overlong;
  end if;

  insert into private.days select * from json_populate_recordset(null::private.days, new_days)
  on conflict (employee_id, date) do update set
    corrected = excluded.corrected, answer = excluded.answer, stray_punch_ids = excluded.stray_punch_ids;

  insert into private.shift_states select * from json_populate_recordset(null::private.shift_states, new_states)
  on conflict (employee_id, since) do update set
    state = excluded.state, in_at = excluded.in_at, date = excluded.date;

  foreach stretch in array made_private loop
    -- The subqueries hide the bounds from the planner, which then keeps one plan.
    delete from private.location_points
    where employee_id = employee and recorded_at >= (select lower(stretch)) and recorded_at < (select upper(stretch));
  end loop;
  return true;
end
$$;
