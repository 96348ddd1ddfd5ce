-- A photo is uploaded before its request is sent. One that no request claims
-- is deleted after a day.
create table private.attachments (
  id uuid primary key,
  employee_id uuid not null references employees on delete cascade,
  photo bytea not null,
  claimed boolean not null default false,
  created_at timestamptz not null
);
alter table private.attachments alter photo set storage external;
create index on private.attachments (employee_id, created_at);
create index on private.attachments (created_at) where not claimed;

create table leave_requests (
  id uuid primary key,
  employee_id uuid not null references employees,
  leave_type_id uuid not null references leave_types,
  start_date date not null,
  end_date date not null,
  half_day boolean not null,
  days numeric(5, 1) not null check (days > 0),
  -- Fixed when the request is made, so a later change of schedule costs nothing.
  charged_dates date[] not null,
  reason text not null,
  attachment_id uuid references private.attachments on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  -- Null once decided means that HR decided.
  decider_id uuid references employees,
  comment text,
  created_at timestamptz(3) not null,
  decided_at timestamptz,
  check (start_date <= end_date)
);
create index on leave_requests (employee_id, created_at, id);
create index on leave_requests (employee_id, end_date) where status in ('pending', 'approved');
create index on leave_requests (employee_id) where status = 'pending';
create index on leave_requests (decider_id, decided_at) where decider_id is not null;
create index on leave_requests (attachment_id) where attachment_id is not null;

create table general_requests (
  id uuid primary key,
  employee_id uuid not null references employees,
  type text not null check (type in ('document', 'expense', 'equipment', 'attendance_correction', 'face_reenroll', 'other')),
  title text not null,
  details text not null,
  for_date date,
  correction jsonb,
  attachment_id uuid references private.attachments on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  decider_id uuid references employees,
  comment text,
  created_at timestamptz(3) not null,
  decided_at timestamptz
);
create index on general_requests (employee_id, created_at, id);
create index on general_requests (employee_id) where status = 'pending';
create index on general_requests (decider_id, decided_at) where decider_id is not null;
create index on general_requests (attachment_id) where attachment_id is not null;
