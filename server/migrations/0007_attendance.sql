create table punches (
  id uuid primary key,
  employee_id uuid not null references employees,
  kind text not null check (kind in ('in', 'out', 'break_start', 'break_end')),
  device_time timestamptz not null,
  -- Kept with the punch, so that a later change of zone moves no past day.
  timezone text not null,
  date date not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  -- The site whose fence held the punch, if any did.
  site_id uuid references sites,
  face_status text not null check (face_status in ('pending', 'matched', 'rejected')),
  -- Set on a punch that was answered "failed".
  place_fault text check (place_fault in ('outside_site', 'location_imprecise')),
  created_offline boolean not null,
  received_at timestamptz not null,
  flags text[] not null default '{}',
  evidence jsonb,
  -- Set on a proposed punch, which earns time once this request is approved.
  request_id uuid references general_requests,
  proposed_at timestamptz
);
-- The date lets HR's filters skip other days' rows, without an index of its own.
create index on punches (employee_id, device_time, date);
create index on punches (request_id) where request_id is not null;
create index punches_in_doubt on punches (employee_id, date)
  where flags <> '{}' or face_status = 'rejected' or place_fault is not null;

create function private.keep_punches() returns trigger language plpgsql as $$
begin
  -- The one change allowed is to erase where a punch was made.
  if tg_op = 'UPDATE'
    and to_jsonb(new) = to_jsonb(old) || '{"lat": null, "lng": null, "accuracy_m": null}'
  then
    return new;
  end if;
  raise exception 'A punch is never changed or deleted.'
    using hint = 'Set it aside, or correct the day.';
end
$$;
create trigger keep_punches before update or delete on punches
  for each row execute function private.keep_punches();
create trigger keep_all_punches before truncate on punches
  for each statement execute function private.keep_punches();

-- HR's latest word on a punch.
create table punch_reviews (
  punch_id uuid primary key references punches,
  outcome text not null check (outcome in ('accepted', 'set_aside')),
  reviewed_by text not null,
  note text,
  reviewed_at timestamptz not null
);

-- Punches that an approved correction took out of the pairing.
create table withdrawn_punches (
  punch_id uuid primary key references punches,
  request_id uuid not null references general_requests
);
create index on withdrawn_punches (request_id);

-- The server derives the tables below from those above, in the transaction
-- that changes them.

create table segments (
  employee_id uuid not null,
  date date not null,
  timezone text not null,
  in_punch_id uuid not null,
  out_punch_id uuid,
  starts_at timestamptz not null,
  ends_at timestamptz,
  status text not null,
  minutes integer not null,
  break_minutes integer not null,
  held boolean not null,
  overlong boolean not null,
  primary key (employee_id, date, in_punch_id)
);
create index on segments (date);
create index segments_in_doubt on segments (employee_id, date)
  where status <> 'counted' or held;
create index segments_overlong on segments (employee_id) where overlong;

create table private.days (
  employee_id uuid not null,
  date date not null,
  corrected boolean not null,
  stray_punch_ids uuid[] not null,
  -- The day as the API answers it, so that History only joins text.
  answer text not null,
  primary key (employee_id, date)
) with (toast_tuple_target = 8160);
create index days_corrected on private.days (employee_id, date) where corrected;
create index days_with_strays on private.days (employee_id, date) where stray_punch_ids <> '{}';

-- Each row holds from `since` until the employee's next one.
create table private.shift_states (
  employee_id uuid not null,
  since timestamptz not null,
  state text not null,
  -- The start and the day of the segment that this state belongs to, or ends.
  in_at timestamptz not null,
  date date not null,
  primary key (employee_id, since)
);
