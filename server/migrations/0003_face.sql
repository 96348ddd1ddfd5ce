create table private.face_references (
  employee_id uuid primary key references employees on delete cascade,
  photo bytea not null,
  embedding bytea not null,
  model_hash text not null,
  enrolled_at timestamptz not null
);

-- An approved face_reenroll request allows exactly one new enrolment.
create table private.reenrollments (
  request_id uuid primary key,
  employee_id uuid not null references employees on delete cascade,
  used_at timestamptz
);
create index on private.reenrollments (employee_id);

create table private.face_checks (
  employee_id uuid not null references employees on delete cascade,
  punch_id uuid not null,
  score double precision not null,
  clear_face boolean not null,
  photo_hash bytea,
  reused boolean not null,
  checked_at timestamptz not null,
  primary key (employee_id, punch_id)
);

create table private.punch_photos (
  employee_id uuid not null references employees on delete cascade,
  punch_id uuid not null,
  photo bytea not null,
  created_at timestamptz not null,
  primary key (employee_id, punch_id)
);
create index on private.punch_photos (created_at);

-- Two employees whose enrolled faces match. HR accepts twins.
create table private.shared_faces (
  employee_id uuid not null references employees on delete cascade,
  other_employee_id uuid not null references employees on delete cascade,
  found_at timestamptz not null,
  accepted_at timestamptz,
  primary key (employee_id, other_employee_id)
);
create index on private.shared_faces (other_employee_id);
