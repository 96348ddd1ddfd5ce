create table private.notifications (
  id uuid primary key default gen_random_uuid(),
  -- Orders notifications, whichever server's clock dated them.
  position bigint generated always as identity,
  employee_id uuid not null references employees on delete cascade,
  kind text not null generated always as (news ->> 'kind') stored,
  ref_id uuid not null,
  news jsonb not null,
  read_at timestamptz,
  -- Milliseconds, as the API gives them, so that a phone can send one back.
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on private.notifications (employee_id, position);
create index notifications_unread on private.notifications (employee_id, position)
where read_at is null;

create function private.announce_notification() returns trigger
language plpgsql as $$
begin
  perform pg_notify('notifications', new.employee_id::text);
  return null;
end
$$;

create trigger announce after insert on private.notifications for each row
execute function private.announce_notification();

create table private.device_tokens (
  token text primary key,
  employee_id uuid not null references employees on delete cascade,
  platform text not null,
  updated_at timestamptz not null
);
create index on private.device_tokens (employee_id);
