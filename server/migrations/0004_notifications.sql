create table private.notifications (
  id uuid primary key default gen_random_uuid(),
  employee_id uuid not null references employees on delete cascade,
  kind text not null generated always as (news ->> 'kind') stored,
  ref_id uuid not null,
  news jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null default now()
);

create table private.device_tokens (
  token text primary key,
  employee_id uuid not null references employees on delete cascade,
  platform text not null,
  updated_at timestamptz not null
);
