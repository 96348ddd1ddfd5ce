create table private.attachments (
  id uuid primary key,
  employee_id uuid not null references employees on delete cascade,
  photo bytea not null,
  created_at timestamptz not null
);

create table leave_requests (
  id uuid primary key,
  employee_id uuid not null references employees,
  leave_type_id uuid not null references leave_types,
  start_date date not null,
  end_date date not null,
  half_day boolean not null,
  days numeric(5, 1) not null,
  charged_dates date[] not null,
  reason text not null,
  attachment_id uuid references private.attachments,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  decider_id uuid references employees,
  comment text,
  created_at timestamptz not null,
  decided_at timestamptz
);

create table general_requests (
  id uuid primary key,
  employee_id uuid not null references employees,
  type text not null check (type in ('document', 'expense', 'equipment', 'attendance_correction', 'face_reenroll', 'other')),
  title text not null,
  details text not null,
  for_date date,
  correction jsonb,
  attachment_id uuid references private.attachments,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  decider_id uuid references employees,
  comment text,
  created_at timestamptz not null,
  decided_at timestamptz
);
