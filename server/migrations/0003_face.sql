create table private.face_references (
  employee_id uuid primary key references employees on delete cascade,
  -- Changes with each enrollment, so that slow work on an old one is dropped.
  id uuid not null default gen_random_uuid(),
  photo bytea not null,
  fingerprint bytea,
  embedding bytea not null,
  model_hash text not null,
  enrolled_at timestamptz not null,
  -- Whether this face has been compared with everyone else's.
  compared boolean not null default false
);
create index on private.face_references (employee_id) where not compared;

-- An approved face_reenroll request allows exactly one new enrollment.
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
  reused boolean not null,
  checked_at timestamptz not null,
  primary key (employee_id, punch_id)
);
create index on private.face_checks (employee_id, checked_at);

create table private.punch_photos (
  employee_id uuid not null references employees on delete cascade,
  punch_id uuid not null,
  photo bytea not null,
  -- A thumbnail and its mean, by which the same picture is recognised again.
  fingerprint bytea,
  brightness double precision,
  created_at timestamptz not null,
  primary key (employee_id, punch_id)
);
create index on private.punch_photos (employee_id, brightness);
create index on private.punch_photos (created_at);

-- Neither a JPEG nor an embedding compresses, so PostgreSQL need not try.
alter table private.punch_photos alter photo set storage external;
alter table private.face_references
  alter photo set storage external,
  alter embedding set storage external;

-- Two employees whose enrolled faces match, in a row for each of them.
-- HR accepts twins.
create table private.shared_faces (
  employee_id uuid not null references employees on delete cascade,
  other_employee_id uuid not null references employees on delete cascade,
  found_at timestamptz not null,
  accepted_at timestamptz,
  primary key (employee_id, other_employee_id)
);
create index on private.shared_faces (other_employee_id);

-- An open finding is about a face that is enrolled now.
create function private.forget_shared_face() returns trigger language plpgsql as $$
begin
  delete from private.shared_faces
  where old.employee_id in (employee_id, other_employee_id) and accepted_at is null;
  return null;
end
$$;
create trigger forget_shared_face after update of id or delete on private.face_references
  for each row execute function private.forget_shared_face();
