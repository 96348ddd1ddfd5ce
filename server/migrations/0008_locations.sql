-- The one index finds a person's latest point, makes a resend harmless and
-- serves the deletion of old points.
create table private.location_points (
  employee_id uuid not null references employees on delete cascade,
  recorded_at timestamptz not null,
  id uuid not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  -- The manager who could see the point when it arrived.
  shared_with uuid,
  primary key (employee_id, recorded_at, id)
);
